from django.urls import path

from forecasts.views import BakeReportView

urlpatterns = [
    path("bake-report", BakeReportView.as_view()),
]
