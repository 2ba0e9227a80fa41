from dataclasses import replace
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_device, get_store
from core.serializers import ErrorSerializer
from core.views import validate_input
from sync.epochs import SINCE_PARAMETER, accept_cursor, issue_cursor
from sync.pages import Page, serialize_page
from sync.pull import pull_records
from sync.push import push_changes
from sync.schema import PUSH_REQUEST, PullPageSerializer, PushResponseSerializer
from sync.serializers import (
    PullQuerySerializer,
    PushQuerySerializer,
    parse_changes,
    serialize_outcome,
)


def _issue_page(request: Request, page: Page) -> dict[str, Any]:
    store = get_store(request)
    cursor = issue_cursor(store=store, device=get_device(request), cursor=page.cursor)
    return serialize_page(page, epoch=store.sync_epoch) | {"cursor": cursor}


class SyncView(APIView):
    @extend_schema(
        operation_id="pullRecords",
        parameters=[PullQuerySerializer],
        responses={200: PullPageSerializer, "4XX": ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Return one page of the records that changed after the cursor."""
        store, device = get_store(request), get_device(request)
        query = validate_input(PullQuerySerializer, request.query_params)
        with accept_cursor(store=store, device=device, since=query.get("since")) as cursor:
            page = pull_records(store=store, cursor=cursor, limit=query["limit"])
        return Response(_issue_page(request, page))

    @extend_schema(
        operation_id="pushChanges",
        parameters=[SINCE_PARAMETER, PushQuerySerializer],
        request=PUSH_REQUEST,
        responses={200: PushResponseSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Apply a queue of changes in order, and return one result per change."""
        store, device = get_store(request), get_device(request)
        query = validate_input(PushQuerySerializer, request.query_params)
        since = request.query_params.get("since")
        with accept_cursor(store=store, device=device, since=since) as cursor:
            result = push_changes(
                store=store, device=device, changes=parse_changes(request.data), cursor=cursor
            )
        body: dict[str, Any] = {"results": list(map(serialize_outcome, result.outcomes))}
        if query["is_last_batch"] and cursor and cursor.revision == result.page.start_revision:
            body["page"] = _issue_page(request, replace(result.page, records=[]))
        return Response(body)
