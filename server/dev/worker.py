"""The development Celery application."""

from dev.adapters import create_dev_adapters
from dev.logs import configure_dev_logging
from dev.settings import DevSettings
from engawa.worker import create_worker

configure_dev_logging()
celery = create_worker(DevSettings(), create_dev_adapters)
# The stand-ins print to the console.
celery.conf.update(worker_redirect_stdouts=False)
