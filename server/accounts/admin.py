from django import forms
from django.contrib import admin
from django.contrib.auth.admin import UserAdmin
from django.db.models import QuerySet
from django.http import HttpRequest

from accounts.invitations import send_invitation
from accounts.models import Invitation, User


@admin.register(User)
class AccountAdmin(UserAdmin):  # type: ignore[type-arg]  # Not subscriptable at run time.
    ordering = ("email",)
    list_display = ("email", "is_active", "is_staff", "created_at")
    list_filter = ("is_active", "is_staff")
    search_fields = ("email",)
    fieldsets = (
        (None, {"fields": ("email", "password", "is_active")}),
        ("Chain administration", {"fields": ("is_staff", "is_superuser", "groups")}),
    )
    add_fieldsets = ((None, {"fields": ("email", "password1", "password2")}),)


class InvitationForm(forms.ModelForm):  # type: ignore[type-arg]  # Not subscriptable at run time.
    class Meta:
        model = Invitation
        fields = ("email",)
        help_texts = {"email": "Saving mails a code, which the franchisee enters in the app."}

    def clean_email(self) -> str:
        email: str = self.cleaned_data["email"].lower()
        if Invitation.objects.filter(store=None, email=email).exists():
            raise forms.ValidationError("This address is already invited. Resend it from the list.")
        return email


@admin.register(Invitation)
class InvitationAdmin(admin.ModelAdmin):  # type: ignore[type-arg]  # Not subscriptable at run time.
    """The chain's invitations of franchisees. Deleting one withdraws it."""

    form = InvitationForm
    ordering = ("-sent_at",)
    list_display = ("email", "sent_at", "expires_at", "is_redeemable")
    search_fields = ("email",)
    actions = ("resend_invitations",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Invitation]:
        return super().get_queryset(request).filter(store=None)

    def has_change_permission(self, request: HttpRequest, obj: Invitation | None = None) -> bool:
        """A changed address would be redeemable with the code mailed to the previous one."""
        return False

    def save_model(
        self, request: HttpRequest, obj: Invitation, form: InvitationForm, change: bool
    ) -> None:
        send_invitation(invitation=obj)

    @admin.display(boolean=True, description="Code works")
    def is_redeemable(self, invitation: Invitation) -> bool:
        return invitation.is_redeemable

    @admin.action(description="Resend selected invitations", permissions=["add"])
    def resend_invitations(self, request: HttpRequest, queryset: QuerySet[Invitation]) -> None:
        for invitation in queryset:
            send_invitation(invitation=invitation)
            self.message_user(request, f"A new code is on its way to {invitation.email}.")
