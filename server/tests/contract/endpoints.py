"""Lists every HTTP route and client event, and calls either kind with named arguments."""

import json
import re
from dataclasses import dataclass
from urllib.parse import quote

from socketio.exceptions import SocketIOError

from engawa.openapi import build_openapi_document
from engawa.routers import HTTP_ROUTERS
from tests.support.media import generate_photo

DOCUMENT = build_openapi_document()
SCHEMAS = DOCUMENT["components"]["schemas"]
OK = "ok"
HANDSHAKE_REFUSED = "handshake_refused"


@dataclass(frozen=True)
class Result:
    # OK, HANDSHAKE_REFUSED or an error code.
    outcome: str
    text: str


def list_property_names(schema):
    if "$ref" in schema:
        return list(SCHEMAS[schema["$ref"].rpartition("/")[2]]["properties"])
    return [name for option in schema.get("anyOf", []) for name in list_property_names(option)]


def encode_url_value(value):
    # An unescaped "." or ".." would be resolved as a relative path by the client.
    return quote(str(value), safe="", errors="surrogatepass").replace(".", "%2E")


def read_outcome(response):
    if response.is_success:
        return OK
    # A missing page is the only error that is not JSON.
    if response.status_code == 404 and "text/html" in response.headers["Content-Type"]:
        return "not_found"
    return response.json()["code"]


class HttpEndpoint:
    def __init__(self, method, path):
        self.name = f"{method} {path}"
        self.method = method
        self.path = path
        # Empty for a route outside the OpenAPI document.
        self.operation = DOCUMENT["paths"].get(path, {}).get(method.lower(), {})
        content = self.operation.get("requestBody", {}).get("content", {})
        parameters = self.operation.get("parameters", [])
        self.has_file = "multipart/form-data" in content
        self.path_names = re.findall(r"{(\w+)}", path)
        self.query_names = [item["name"] for item in parameters if item["in"] == "query"]
        self.body_names = list_property_names(content.get("application/json", {}).get("schema", {}))
        self.argument_names = self.path_names + self.query_names + self.body_names

    def build_url(self, arguments):
        values = {name: encode_url_value(value) for name, value in arguments.items()}
        query = "&".join(f"{name}={values[name]}" for name in self.query_names if name in values)
        return f"{self.path.format_map(values)}?{query}"

    def build_body_options(self, arguments):
        if self.has_file:
            return {"files": {"file": generate_photo()}}
        if not self.body_names:
            return {}
        body = {name: arguments[name] for name in self.body_names if name in arguments}
        # httpx's `json` option cannot encode a lone surrogate.
        return {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}}

    async def send_request(self, client, arguments):
        response = await client.http.request(
            self.method, self.build_url(arguments), **self.build_body_options(arguments)
        )
        return Result(read_outcome(response), f"{response.headers.multi_items()} {response.text}")


class EventEndpoint:
    def __init__(self, name, payload_schema):
        self.name = name
        self.argument_names = list_property_names(payload_schema)
        # Described as a route, so that Schemathesis can generate the payload.
        self.method = "POST"
        self.path = f"/{name}"
        self.path_names = []
        content = {"application/json": {"schema": payload_schema}}
        self.operation = {"requestBody": {"required": True, "content": content}}

    async def send_request(self, client, arguments):
        try:
            socket = await client.connect_socket()
            acknowledgement = await socket.emit_event(self.name, arguments)
        except SocketIOError:
            if client.token:
                raise
            return Result(HANDSHAKE_REFUSED, "")
        outcome = acknowledgement["error"]["code"] if "error" in acknowledgement else OK
        return Result(outcome, json.dumps(acknowledgement))


# Each HEAD route has the handler of its GET route.
ENDPOINTS = [
    HttpEndpoint(method, route.path)
    for router in HTTP_ROUTERS
    for route in router.routes
    for method in sorted(route.methods - {"HEAD"})
] + [EventEndpoint(*item) for item in SCHEMAS["ClientEventPayloads"]["properties"].items()]
