"""Signed links. The API serves the file itself, so they work alike on disk and on S3."""

from collections.abc import AsyncIterator
from datetime import timedelta
from typing import IO

from asgiref.sync import sync_to_async
from django.core.files.storage import default_storage
from django.core.signing import BadSignature, TimestampSigner
from django.http import StreamingHttpResponse
from django.urls import reverse
from django.utils.http import content_disposition_header
from django.utils.text import slugify

from exports.models import Export, ExportStatus

LINK_LIFETIME = timedelta(minutes=10)
SIGNING_SALT = "exports.download"
CHUNK_SIZE_BYTES = 256 * 1024


def build_download_path(export: Export) -> str | None:
    if export.status != ExportStatus.READY:
        return None
    token = TimestampSigner(salt=SIGNING_SALT).sign(str(export.id))
    return reverse("download-export", query={"token": token})


def find_export_by_token(token: str) -> Export | None:
    """Return None if `token` is invalid or expired, or its export has been deleted."""
    try:
        export_id = TimestampSigner(salt=SIGNING_SALT).unsign(token, max_age=LINK_LIFETIME)
    except BadSignature:
        return None
    return Export.objects.filter(id=export_id).first()


def build_file_response(export: Export) -> StreamingHttpResponse:
    file = default_storage.open(export.storage_name)
    title = slugify(f"{export.store.name} {export.get_kind_display()}")
    file_name = f"{title}-{export.start_date}-to-{export.end_date}.csv"
    return StreamingHttpResponse(
        _read_chunks(file),
        content_type="text/csv; charset=utf-8",
        headers={
            "Content-Disposition": content_disposition_header(True, file_name),
            "Content-Length": file.size,
        },
    )


async def _read_chunks(file: IO[bytes]) -> AsyncIterator[bytes]:
    """Under ASGI, Django's own FileResponse loads the whole file into memory."""
    with file:
        while chunk := await sync_to_async(file.read)(CHUNK_SIZE_BYTES):
            yield chunk
