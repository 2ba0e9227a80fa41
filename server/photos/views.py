from uuid import UUID

from django.core.files.storage import default_storage
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from core.serializers import ErrorSerializer
from core.views import PublicView, validate_input
from photos.serializers import PhotoUploadSerializer, UploadedPhotoSerializer
from photos.services import create_photo, delete_unused_photos, get_storage_path
from photos.throttling import PhotoUploadRateLimit

# The content at a key never changes.
CACHE_CONTROL = "public, max-age=31536000, immutable"


class PhotosView(APIView):
    throttle_classes = (PhotoUploadRateLimit,)

    @extend_schema(
        operation_id="uploadPhoto",
        request=PhotoUploadSerializer,
        responses={201: UploadedPhotoSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Check, re-encode and store an item photo."""
        store_id = get_store_scope(request).store_id
        upload = validate_input(PhotoUploadSerializer, request.data)
        photo = create_photo(store_id=store_id, content=upload["content"])
        delete_unused_photos(store_id=store_id)
        return Response(UploadedPhotoSerializer(photo).data, status=status.HTTP_201_CREATED)


class PhotoView(PublicView):
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        """An image loader may accept only image types, which DRF would answer with 406."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="getPhoto",
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY, "4XX": ErrorSerializer},
    )
    def get(self, request: Request, key: UUID) -> HttpResponse:
        """Return a photo. It needs no token, so that image loaders and proxies can cache it."""
        try:
            with default_storage.open(get_storage_path(key)) as file:
                content = file.read()
        except FileNotFoundError as error:
            raise NotFound("This photo was not found.") from error
        return HttpResponse(
            content, content_type="image/jpeg", headers={"Cache-Control": CACHE_CONTROL}
        )
