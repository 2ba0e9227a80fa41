"""The production settings for mail and files. Nothing here opens a connection."""

import runpy

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.core.mail import get_connection
from storages.backends.s3 import S3Storage


@pytest.fixture
def load_settings(monkeypatch, settings):
    def load_with_environment(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        return runpy.run_path(settings.BASE_DIR / "config/settings.py")

    return load_with_environment


@pytest.mark.parametrize("name", ["EMAIL_URL", "DEFAULT_FROM_EMAIL", "MEDIA_ROOT"])
def test_missing_variable_stops_the_server(load_settings, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


def test_email_url_selects_smtp(load_settings):
    loaded = load_settings(EMAIL_URL="smtp+tls://mailer:p%40ss@smtp.example.test:587")

    assert loaded["EMAIL_BACKEND"] == "django.core.mail.backends.smtp.EmailBackend"
    assert (loaded["EMAIL_HOST_PASSWORD"], loaded["EMAIL_USE_TLS"]) == ("p@ss", True)


def test_anymail_provider_selects_its_backend(load_settings, settings):
    loaded = load_settings(ANYMAIL_PROVIDER="postmark", ANYMAIL='{"POSTMARK_SERVER_TOKEN": "key"}')
    settings.ANYMAIL = loaded["ANYMAIL"]

    assert get_connection(loaded["EMAIL_BACKEND"]).server_token == "key"


def test_s3_bucket_selects_the_given_endpoint(load_settings):
    loaded = load_settings(
        S3_BUCKET="files",
        S3_ENDPOINT_URL="https://s3.example.test",
        S3_REGION="us-east-1",
        S3_ACCESS_KEY_ID="dummy",
        S3_SECRET_ACCESS_KEY="dummy",
    )

    storage = S3Storage(**loaded["STORAGES"]["default"]["OPTIONS"])

    assert storage.url("a.csv").startswith("https://s3.example.test/files/a.csv?X-Amz-")
