from django.urls import re_path

from tracking.views import show_order_status

urlpatterns = [
    re_path(r"^track/(?P<token>[0-9a-f]{32})$", show_order_status),
]
