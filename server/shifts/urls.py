from django.urls import path

from shifts.views import TimeEntryListView

urlpatterns = [
    path("time-entries", TimeEntryListView.as_view()),
]
