from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_device, get_store, get_store_scope
from core.serializers import ErrorSerializer
from core.views import validate_input
from sync.epochs import SINCE_PARAMETER, accept_cursor, issue_cursor
from sync.pull import pull_records
from sync.push import push_changes
from sync.schema import PULL_PAGE, PUSH_REQUEST, PUSH_RESPONSE
from sync.serializers import (
    PullQuerySerializer,
    parse_changes,
    serialize_outcome,
    serialize_page,
)


class SyncView(APIView):
    @extend_schema(
        operation_id="pullRecords",
        parameters=[PullQuerySerializer],
        responses={200: PULL_PAGE, "4XX": ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Return one page of the records that changed after the cursor."""
        store, device = get_store(request), get_device(request)
        query = validate_input(PullQuerySerializer, request.query_params)
        with accept_cursor(store=store, device=device, since=query.get("since")) as cursor:
            page = pull_records(store=store, cursor=cursor, limit=query["limit"])
        next_cursor = issue_cursor(store=store, device=device, cursor=page.cursor)
        return Response(serialize_page(page, next_cursor))

    @extend_schema(
        operation_id="pushChanges",
        parameters=[SINCE_PARAMETER],
        request=PUSH_REQUEST,
        responses={200: PUSH_RESPONSE, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Apply a queue of changes in order, and return one result per change."""
        scope, since = get_store_scope(request), request.query_params.get("since")
        with accept_cursor(
            store=get_store(request), device=get_device(request), since=since
        ) as cursor:
            outcomes = push_changes(scope=scope, changes=parse_changes(request.data), cursor=cursor)
        return Response({"results": [serialize_outcome(outcome) for outcome in outcomes]})
