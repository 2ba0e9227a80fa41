from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store
from core.serializers import ErrorSerializer
from royalties.selectors import calculate_week_charge, query_statements
from royalties.serializers import RoyaltiesSerializer
from royalties.weeks import get_week_start


class RoyaltiesView(APIView):
    @extend_schema(
        operation_id="getRoyalties", responses={200: RoyaltiesSerializer, "4XX": ErrorSerializer}
    )
    def get(self, request: Request) -> Response:
        """Return the current week's fees so far, and the issued statements, newest first."""
        store = get_store(request)
        week_start = get_week_start(store, timezone.now())
        royalties = {
            "current_week": calculate_week_charge(store_id=store.id, week_start=week_start),
            "statements": query_statements(store_id=store.id).prefetch_related("charges"),
        }
        return Response(RoyaltiesSerializer(royalties).data)
