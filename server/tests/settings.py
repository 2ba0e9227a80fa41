import os

os.environ.setdefault("DATABASE_URL", "postgresql://localhost/poppyseed")
os.environ.setdefault("SECRET_KEY", "test-only-secret-key-of-sufficient-length")
os.environ.setdefault("ALLOWED_HOSTS", "testserver")
os.environ.setdefault("REDIS_URL", "")

from config.settings import *  # noqa: F403

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STATIC_ROOT = None
