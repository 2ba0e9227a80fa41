from django.contrib import admin
from django.urls import path

from accounts.views import RefreshView, SignInView, SignOutView
from core.views import HealthView
from orders.views import OrderSearchView
from payments.views import (
    PaymentCancelView,
    PaymentRefundsView,
    PaymentsView,
    PaymentView,
    WebhookView,
)
from stores.views import StoresView
from sync.views import SyncView

admin.site.site_header = "Poppyseed"

urlpatterns = [
    path("admin/", admin.site.urls),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/sign-in", SignInView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
    path("health", HealthView.as_view()),
    path("orders", OrderSearchView.as_view()),
    path("payments", PaymentsView.as_view()),
    path("payments/webhook", WebhookView.as_view()),
    path("payments/<uuid:id>", PaymentView.as_view()),
    path("payments/<uuid:id>/cancel", PaymentCancelView.as_view()),
    path("payments/<uuid:id>/refunds", PaymentRefundsView.as_view()),
    path("stores", StoresView.as_view()),
    path("sync", SyncView.as_view()),
]
