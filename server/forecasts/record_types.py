from rest_framework.exceptions import PermissionDenied

from forecasts.models import Forecast
from forecasts.serializers import ForecastSerializer
from sync.changes import Change, PushContext, Record
from sync.record_type import RecordType


class ForecastRecordType(RecordType):
    name = "forecast"
    model = Forecast
    serializer = ForecastSerializer()

    def merge(self, stored: Record | None, change: Change, context: PushContext) -> Record:
        raise PermissionDenied("Only the server can change a forecast.")
