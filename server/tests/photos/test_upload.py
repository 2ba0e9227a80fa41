import pytest
from PIL import ExifTags, Image
from rest_framework.test import APIClient

from photos.models import Photo
from photos.throttling import PhotoUploadRateLimit
from tests.builders import generate_id
from tests.photos.actions import build_image, fetch_photo, open_photo, post_photo, upload_photo

UNREADABLE = "This photo can’t be read. Use a JPEG, PNG or WebP."
TOO_MANY_PIXELS = "This photo is too large. The limit is 16 megapixels."


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("WEBP", "RGB")]
)
def test_photo_is_stored_as_a_small_jpeg(device_client, image_format, mode):
    key = upload_photo(device_client, build_image((1024, 768), image_format, mode))

    image = open_photo(key)
    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (512, 384))


def test_photo_is_cacheable_and_needs_no_token(device_client):
    response = fetch_photo(upload_photo(device_client))

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_photo_is_rotated_upright_and_loses_its_metadata(device_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Dana Rosen"

    key = upload_photo(device_client, build_image((40, 20), exif=exif, comment="Dana Rosen"))

    assert open_photo(key).size == (20, 40)
    assert b"Dana Rosen" not in fetch_photo(key).content


def test_transparent_pixels_become_white(device_client):
    key = upload_photo(device_client, build_image(image_format="PNG", mode="RGBA"))

    assert open_photo(key).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"<svg></svg>", UNREADABLE, id="svg"),
        pytest.param(build_image(image_format="TIFF"), UNREADABLE, id="tiff"),
        pytest.param(build_image((400, 400))[:1000], UNREADABLE, id="truncated"),
        pytest.param(build_image((4001, 4000), "PNG", "1"), TOO_MANY_PIXELS, id="pixel_count"),
        pytest.param(
            bytes(3 * 1024 * 1024 + 1), "This photo is too large. The limit is 3 MB.", id="size"
        ),
    ],
)
def test_invalid_photo_is_refused(device_client, content, expected_message):
    response = post_photo(device_client, content)

    assert (response.status_code, response.json()["message"]) == (400, expected_message)
    assert not Photo.objects.exists()


def test_invalid_base64_is_refused(device_client):
    assert device_client.post("/photos", {"content": "é"}).status_code == 400


def test_upload_needs_a_device_with_a_store(setup_client):
    assert post_photo(APIClient(), build_image()).status_code == 401
    assert post_photo(setup_client, build_image()).status_code == 403


def test_uploads_are_throttled(device_client, monkeypatch):
    monkeypatch.setitem(PhotoUploadRateLimit.THROTTLE_RATES, "photo_upload", "1/hour")
    upload_photo(device_client)

    assert post_photo(device_client, build_image()).status_code == 429


def test_unknown_key_is_not_found():
    assert fetch_photo(generate_id()).status_code == 404
