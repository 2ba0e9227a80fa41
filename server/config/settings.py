"""Production settings. Every deployment-specific value comes from the environment."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
REDIS_URL = env.str("REDIS_URL")
DEBUG = False

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "anymail",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "stores",
    "catalog",
    "orders",
    "payments",
    "production",
    "shifts",
    "reports",
    "exports",
    "summaries",
    "royalties",
    "forecasts",
    "tracking",
    "photos",
    "sync",
    "recovery",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    # These are synchronous, so Django runs all middleware above them without switching threads.
    "core.middleware.add_server_time",
    "core.middleware.add_default_cache_control",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

STATIC_URL = "static/"
STATIC_ROOT: Path | None = BASE_DIR / "staticfiles"

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {"min_size": 2, "max_size": 10}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

CACHES: dict[str, Any] = {
    "default": {
        "BACKEND": "core.redis_backends.FailoverCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_timeout": 1, "socket_connect_timeout": 1},
    },
}

CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        # RedisChannelLayer makes several round trips for each message that a process receives,
        # one message at a time, and falls behind under load.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_timeout": 15}]},
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_ACKS_LATE = True
CELERY_BEAT_SCHEDULE = {
    "settle-pending-payments": {
        "task": "payments.tasks.settle_pending_payments",
        "schedule": 60,
        # A run that no worker has started by the next one is discarded.
        "options": {"expires": 60},
    },
    "sweep-exports": {"task": "exports.tasks.sweep_exports", "schedule": 60},
    # Each of these acts on the stores whose local time makes it due.
    "send-nightly-summaries": {"task": "summaries.tasks.send_nightly_summaries", "schedule": 600},
    "refresh-forecasts": {"task": "forecasts.tasks.refresh_forecasts", "schedule": 900},
    "issue-royalty-statements": {"task": "royalties.tasks.issue_statements", "schedule": 3600},
}

# Online payments are off while the URL is empty. Once it is set, both secrets are required.
PAYMENT_GATEWAY_URL = env.str("PAYMENT_GATEWAY_URL", default="")
PAYMENT_GATEWAY_API_KEY = env.str("PAYMENT_GATEWAY_API_KEY") if PAYMENT_GATEWAY_URL else ""
PAYMENT_WEBHOOK_SECRET = env.str("PAYMENT_WEBHOOK_SECRET") if PAYMENT_GATEWAY_URL else ""
PAYMENT_GATEWAY_TIMEOUT_SECONDS = 5.0

# Mail has no default transport, so a server that could not deliver it does not start.
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
EMAIL_TIMEOUT = 15
if ANYMAIL_PROVIDER := env.str("ANYMAIL_PROVIDER", default=""):
    EMAIL_BACKEND = f"anymail.backends.{ANYMAIL_PROVIDER}.EmailBackend"
    ANYMAIL = env.json("ANYMAIL")
else:
    vars().update(env.email_url("EMAIL_URL"))

STORAGES: dict[str, Any] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
if S3_BUCKET := env.str("S3_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION", default=None),
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            "signature_version": "s3v4",
            # A larger file is buffered on disk while it is read.
            "max_memory_size": 5 * 1024 * 1024,
        },
    }
else:
    # The API and the workers must share this directory.
    MEDIA_ROOT = env.str("MEDIA_ROOT")

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

TIME_ZONE = "UTC"
USE_I18N = False

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
# A load balancer checks each process directly, without TLS.
SECURE_REDIRECT_EXEMPT = ["^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
DATA_UPLOAD_MAX_MEMORY_SIZE = 5 * 1024 * 1024

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["core.throttling.DeviceRateLimit"],
    "DEFAULT_THROTTLE_RATES": {
        "device": "1200/minute",
        "photo_upload": "200/hour",
        "public": "1200/minute",
        "sign_in": "10/minute",
    },
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Poppyseed API",
    "VERSION": "1",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "GET_LIB_DOC_EXCLUDES": "core.schema.list_undocumented_classes",
    # Without the default hook, enums stay inline, where they need no globally unique name.
    "POSTPROCESSING_HOOKS": ["core.schema.add_empty_defaults"],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
}
