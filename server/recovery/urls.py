from django.urls import path

from recovery.views import RestoreView

urlpatterns = [path("sync/restore", RestoreView.as_view())]
