from base64 import b64encode
from io import BytesIO

from PIL import Image
from rest_framework.test import APIClient


def build_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def post_photo(client, content):
    return client.post("/photos", {"content": b64encode(content).decode()}, format="json")


def upload_photo(client, content=None):
    """Upload a photo that must be accepted, and return its key."""
    response = post_photo(client, content or build_image())
    assert response.status_code == 201, response.content
    return response.json()["key"]


def fetch_photo(key):
    return APIClient().get(f"/photos/{key}.jpg", headers={"Accept": "image/*"})


def open_photo(key):
    return Image.open(BytesIO(fetch_photo(key).content))
