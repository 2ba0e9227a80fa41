from uuid import UUID

from django.http import HttpRequest
from django.http.response import HttpResponseBase
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from core.serializers import ErrorSerializer
from core.throttling import limit_rate
from core.views import validate_input
from exports.downloads import build_download_path, build_file_response, find_export_by_token
from exports.models import Export
from exports.serializers import ExportRequestSerializer, ExportSerializer
from exports.services import create_export
from exports.tasks import enqueue_export


def _respond_with_export(export: Export, status_code: int) -> Response:
    serializer = ExportSerializer(vars(export) | {"download_path": build_download_path(export)})
    return Response(serializer.data, status_code)


class ExportsView(APIView):
    @extend_schema(
        operation_id="createExport",
        request=ExportRequestSerializer,
        responses={202: ExportSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Queue a CSV export. Repeating the request while it is unfinished creates nothing."""
        store_id = get_store_scope(request).store_id
        parameters = validate_input(ExportRequestSerializer, request.data)
        export = create_export(store_id=store_id, **parameters)
        enqueue_export(export.id)
        return _respond_with_export(export, status.HTTP_202_ACCEPTED)


class ExportView(APIView):
    @extend_schema(
        operation_id="getExport", responses={200: ExportSerializer, "4XX": ErrorSerializer}
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Return an export's progress and, once it is ready, a newly signed link."""
        export = Export.objects.filter(id=id, store_id=get_store_scope(request).store_id).first()
        if export is None:
            raise NotFound("This file is no longer available. Export it again.")
        return _respond_with_export(export, status.HTTP_200_OK)


@require_safe
@never_cache
@limit_rate
def download_export(request: HttpRequest) -> HttpResponseBase:
    """Serve a browser, whose only credential is the link's signature."""
    export = find_export_by_token(request.GET.get("token", ""))
    if export is None:
        return render(request, "exports/link_expired.html", status=status.HTTP_410_GONE)
    return build_file_response(export)
