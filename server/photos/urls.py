from django.urls import path

from photos.views import PhotosView, PhotoView

urlpatterns = [
    path("photos", PhotosView.as_view()),
    path("photos/<uuid:key>.jpg", PhotoView.as_view()),
]
