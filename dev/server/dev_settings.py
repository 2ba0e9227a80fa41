"""Settings for `npm run dev` and the browser tests. Never use them in production."""

import os
from pathlib import Path

os.environ.setdefault("SECRET_KEY", "development-only-secret-key-of-sufficient-length")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("REDIS_URL", "")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Poppyseed <mail@poppyseed.test>")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("MEDIA_ROOT", str(Path(__file__).resolve().parents[2] / "build/dev/media"))

from config import settings as production
from config.settings import *  # noqa: F403

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]

# The browser preview is served from another port.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Server-Time"]

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True

# The seed and the browser tests sign in many times a minute, with published passwords.
PASSWORD_HASHERS = [
    "django.contrib.auth.hashers.MD5PasswordHasher",
    "django.contrib.auth.hashers.PBKDF2PasswordHasher",
]
production.REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]["sign_in"] = "1000/minute"
# The simulator and the benchmarks send days of requests in a minute.
production.REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"].update(device=None, public=None)

# One file per message, from which the browser tests read mailed codes.
if EMAIL_FILE_PATH := os.environ.get("EMAIL_FILE_PATH"):
    EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"

if not production.REDIS_URL:
    CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

# A scratch server has no worker, even where it uses Redis for live updates.
if not production.REDIS_URL or os.environ.get("RUN_TASKS_IN_PROCESS"):
    CELERY_BROKER_URL = "memory://"
    CELERY_TASK_ALWAYS_EAGER = True
