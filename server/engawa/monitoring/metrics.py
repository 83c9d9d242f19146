"""The Prometheus metrics of one API process."""

from prometheus_client import Gauge, Histogram

REQUEST_DURATION = Histogram(
    "engawa_http_request_duration_seconds",
    "Time to answer an HTTP request.",
    ["method", "route", "status"],
)
SOCKET_COUNT = Gauge("engawa_sockets", "Connected Socket.IO clients.")
