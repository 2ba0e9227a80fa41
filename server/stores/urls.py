from django.urls import path

from stores.views import StoresView

urlpatterns = [
    path("stores", StoresView.as_view()),
]
