from django.urls import path

from accounts.device_views import DeviceRevocationView, DevicesView
from accounts.views import RefreshView, SignInView, SignOutView

urlpatterns = [
    path("auth/refresh", RefreshView.as_view()),
    path("auth/sign-in", SignInView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
    path("devices", DevicesView.as_view()),
    path("devices/<uuid:device_id>/revoke", DeviceRevocationView.as_view()),
]
