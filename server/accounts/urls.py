from django.urls import path

from accounts import device_views, invitation_views, password_views, views

urlpatterns = [
    path("account/grant", password_views.GrantView.as_view()),
    path("auth/invitation/accept", invitation_views.InvitationAcceptanceView.as_view()),
    path("auth/invitation/preview", invitation_views.InvitationPreviewView.as_view()),
    path("auth/password/code", password_views.ResetCodeView.as_view()),
    path("auth/password/reset", password_views.PasswordResetView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-in", views.SignInView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("devices", device_views.DevicesView.as_view()),
    path("devices/<uuid:device_id>/revoke", device_views.DeviceRevocationView.as_view()),
    path("invitations", invitation_views.InvitationsView.as_view()),
    path("invitations/<uuid:invitation_id>", invitation_views.InvitationView.as_view()),
    path("staff/<uuid:staff_id>/confirm-password", password_views.ManagerPasswordView.as_view()),
]
