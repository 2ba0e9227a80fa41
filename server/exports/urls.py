from django.urls import path

from exports.views import ExportsView, ExportView, download_export

urlpatterns = [
    path("exports", ExportsView.as_view()),
    path("exports/download", download_export, name="download-export"),
    path("exports/<uuid:id>", ExportView.as_view()),
]
