from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_device, get_store
from core.serializers import ErrorSerializer
from recovery.services import restore_changes
from sync.epochs import SINCE_PARAMETER, accept_cursor
from sync.schema import PUSH_REQUEST, PushResponseSerializer
from sync.serializers import parse_changes, serialize_outcome


class RestoreView(APIView):
    @extend_schema(
        operation_id="restoreRecords",
        parameters=[SINCE_PARAMETER],
        request=PUSH_REQUEST,
        responses={200: PushResponseSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Merge records that the server confirmed before its database was restored.

        An order gets no result while the gateway has not answered for it. Send it again later.
        """
        store, device = get_store(request), get_device(request)
        with accept_cursor(store=store, device=device, since=request.query_params.get("since")):
            outcomes = restore_changes(
                store=store, device=device, changes=parse_changes(request.data)
            )
        return Response({"results": [serialize_outcome(outcome) for outcome in outcomes]})
