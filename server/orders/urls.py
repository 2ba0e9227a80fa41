from django.urls import path

from orders.views import OrderSearchView

urlpatterns = [
    path("orders", OrderSearchView.as_view()),
]
