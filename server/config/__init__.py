# Loading the Celery app with Django binds each shared_task to it.
from config.celery import app as celery_app

__all__ = ["celery_app"]
