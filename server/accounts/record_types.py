from accounts.models import Device
from accounts.serializers import DeviceSerializer
from sync.record_type import RecordType


class DeviceRecordType(RecordType):
    name = "device"
    model = Device
    serializer = DeviceSerializer()
    is_creatable = False
