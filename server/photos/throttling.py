from typing import Any

from core.throttling import RateLimit


class PhotoUploadRateLimit(RateLimit):
    scope = "photo_upload"
    message = "Too many photos were added in the last hour. Try again later."
    retry_after_seconds = 3600

    def get_cache_key(self, request: Any, view: Any) -> str:
        return f"rate:photo_upload:{request.user.id}"
