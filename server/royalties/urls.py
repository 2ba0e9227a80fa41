from django.urls import path

from royalties.views import RoyaltiesView

urlpatterns = [
    path("royalties", RoyaltiesView.as_view()),
]
