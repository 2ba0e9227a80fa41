import os
from tempfile import TemporaryDirectory

os.environ.setdefault("DATABASE_URL", "postgresql://localhost/poppyseed")
os.environ.setdefault("SECRET_KEY", "test-only-secret-key-of-sufficient-length")
os.environ.setdefault("ALLOWED_HOSTS", "testserver")
os.environ.setdefault("REDIS_URL", "")
os.environ.update(
    DEFAULT_FROM_EMAIL="Poppyseed <mail@example.com>",
    ANYMAIL_PROVIDER="",
    EMAIL_URL="memorymail://",
    S3_BUCKET="",
    MEDIA_ROOT="",
)

from config.settings import *  # noqa: F403

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CELERY_BROKER_URL = os.environ["REDIS_URL"] or "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
SECURE_SSL_REDIRECT = False
STATIC_ROOT = None

# Deleted when the process exits.
_media_directory = TemporaryDirectory(prefix="poppyseed-media-")
MEDIA_ROOT = _media_directory.name
