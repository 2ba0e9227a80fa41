from django.urls import path

from stores.account_views import AccountStoresView, ComparisonView
from stores.views import StoresView

urlpatterns = [
    path("account/comparison", ComparisonView.as_view()),
    path("account/stores", AccountStoresView.as_view()),
    path("stores", StoresView.as_view()),
]
