from django.urls import path

from sync.views import SyncView

urlpatterns = [
    path("sync", SyncView.as_view()),
]
