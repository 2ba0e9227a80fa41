from django.urls import path

from accounts.views import RefreshView, SignInView, SignOutView

urlpatterns = [
    path("auth/refresh", RefreshView.as_view()),
    path("auth/sign-in", SignInView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
]
