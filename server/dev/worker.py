"""The development Celery application."""

from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from engawa.worker import create_worker

celery = create_worker(DevSettings(), create_dev_adapters)
# The stand-ins print to the console, and the schedule needs no file.
celery.conf.update(worker_redirect_stdouts=False, beat_scheduler="celery.beat:Scheduler")
