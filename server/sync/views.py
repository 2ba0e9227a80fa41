from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_device, get_store, get_store_scope
from accounts.services import record_sync_time
from core.serializers import ErrorSerializer
from core.views import validate_input
from sync.cursor import decode_cursor
from sync.epochs import SINCE_PARAMETER, add_epoch, check_epoch, remove_epoch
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
        store = get_store(request)
        query = validate_input(PullQuerySerializer, request.query_params)
        since = query.get("since")
        cursor = decode_cursor(remove_epoch(request, since)) if since else None
        page = pull_records(store=store, cursor=cursor, limit=query["limit"])
        # A cycle pulls only after it has pushed its queue, so a pull marks the device as synced.
        record_sync_time(device=get_device(request))
        body = serialize_page(page)
        body["cursor"] = add_epoch(request, body["cursor"])
        return Response(body)

    @extend_schema(
        operation_id="pushChanges",
        parameters=[SINCE_PARAMETER],
        request=PUSH_REQUEST,
        responses={200: PUSH_RESPONSE, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Apply a queue of changes in order, and return one result per change."""
        scope = get_store_scope(request)
        check_epoch(request)
        outcomes = push_changes(scope=scope, changes=parse_changes(request.data))
        return Response({"results": [serialize_outcome(outcome) for outcome in outcomes]})
