from django.urls import path

from payments.views import (
    PaymentCancelView,
    PaymentRefundsView,
    PaymentsView,
    PaymentView,
    WebhookView,
)

urlpatterns = [
    path("payments", PaymentsView.as_view()),
    path("payments/webhook", WebhookView.as_view()),
    path("payments/<uuid:id>", PaymentView.as_view()),
    path("payments/<uuid:id>/cancel", PaymentCancelView.as_view()),
    path("payments/<uuid:id>/refunds", PaymentRefundsView.as_view()),
]
