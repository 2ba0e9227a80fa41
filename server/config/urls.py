from django.contrib import admin
from django.urls import include, path

from core.throttling import AdminLoginRateLimit, limit_rate
from core.views import HealthView

admin.site.site_header = "Poppyseed"

urlpatterns = [
    # First, because Django tries the patterns in order and most requests are for sync.
    path("", include("sync.urls")),
    path("admin/login/", limit_rate(admin.site.login, AdminLoginRateLimit)),
    path("admin/", admin.site.urls),
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("exports.urls")),
    path("", include("forecasts.urls")),
    path("", include("orders.urls")),
    path("", include("payments.urls")),
    path("", include("photos.urls")),
    path("", include("recovery.urls")),
    path("", include("reports.urls")),
    path("", include("royalties.urls")),
    path("", include("shifts.urls")),
    path("", include("stores.urls")),
    path("", include("tracking.urls")),
]
