from django.urls import include, path

from sync.views import SyncView

urlpatterns = [
    path("sync", SyncView.as_view()),
    path("", include("shifts.urls")),
]
