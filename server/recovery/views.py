from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from core.errors import format_error_detail
from core.serializers import ErrorSerializer
from core.views import validate_input
from recovery.services import restore_changes
from sync.changes import Change, Record
from sync.epochs import SINCE_PARAMETER, check_epoch
from sync.schema import PUSH_REQUEST, PUSH_RESPONSE
from sync.serializers import PushEnvelopeSerializer, serialize_confirmed_record


def _serialize_result(change: Change, outcome: Record | APIException) -> dict[str, Any]:
    if isinstance(outcome, APIException):
        rejection = {"status": outcome.status_code, "reason": format_error_detail(outcome.detail)}
        return {"changeId": change.id, "outcome": "rejected", **rejection}
    confirmed = serialize_confirmed_record(change.type, outcome)
    return {"changeId": change.id, "outcome": "applied", "confirmed": confirmed}


class RestoreView(APIView):
    @extend_schema(
        operation_id="restoreRecords",
        parameters=[SINCE_PARAMETER],
        request=PUSH_REQUEST,
        responses={200: PUSH_RESPONSE, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Merge records that the server confirmed before its database was restored.

        An order gets no result while the gateway has not answered for it. Send it again later.
        """
        scope = get_store_scope(request)
        check_epoch(request)
        body = validate_input(PushEnvelopeSerializer, request.data)
        changes = [Change(**change) for change in body["changes"]]
        outcomes = restore_changes(scope=scope, changes=changes)
        return Response({"results": [_serialize_result(*pair) for pair in outcomes]})
