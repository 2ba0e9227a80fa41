from django.urls import path

from reports.views import PeriodReportView, SalesTrendView

urlpatterns = [
    path("reports/period", PeriodReportView.as_view()),
    path("reports/trend", SalesTrendView.as_view()),
]
