import uuid
from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from core.models import SyncedModel


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email__iexact=username)

    def create_user(self, email: str, password: str, **fields: Any) -> "User":
        user = self.model(email=self.normalize_email(email), **fields)
        user.set_password(password)
        user.full_clean()
        user.save()
        return user

    def create_superuser(self, email: str, password: str) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class User(AbstractBaseUser, PermissionsMixin):
    """An account that signs devices in. `is_staff` marks the chain's own administrators."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    # Lets an account whose access to its earlier stores has ended set up a store of its own.
    is_invited_to_set_up = models.BooleanField(default=False, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = [
            models.UniqueConstraint(
                Lower("email"),
                name="user_email_unique_ignoring_case",
                violation_error_message="An account with this e-mail address already exists.",
            )
        ]


class Device(SyncedModel):
    """One sign-in of the app. Tokens name it, so revoking it ends them all at once."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="devices")
    # Null between sign-in and store setup.
    store = models.ForeignKey("stores.Store", on_delete=models.PROTECT, null=True, related_name="+")
    name = models.CharField(max_length=40)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    last_synced_at = models.DateTimeField(null=True, editable=False)
    # The newest sync epoch that the device has entered. An older cursor proves no restore.
    cursor_epoch = models.BigIntegerField(null=True, editable=False)
    # When the device last proved that the database had been restored from a backup.
    restore_granted_at = models.DateTimeField(null=True, editable=False)
    revoked_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return self.name


class MailedCode(models.Model):
    """A row that a mailed code redeems. Redeeming it deletes it."""

    MAX_FAILED_ATTEMPTS = 5

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # Empty until the mail task has generated the code.
    code_hash = models.CharField(max_length=64, editable=False)
    expires_at = models.DateTimeField(editable=False)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0, editable=False)

    class Meta:
        abstract = True

    @property
    def is_redeemable(self) -> bool:
        has_attempts = self.failed_attempt_count < self.MAX_FAILED_ATTEMPTS
        return has_attempts and timezone.now() < self.expires_at


class PasswordReset(MailedCode):
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")


class Invitation(MailedCode):
    """A store's invitation of a manager or, without a store, the chain's of a franchisee."""

    # In lower case.
    email = models.EmailField("e-mail", db_index=True)
    sent_at = models.DateTimeField(editable=False)
    store = models.ForeignKey("stores.Store", on_delete=models.CASCADE, null=True, related_name="+")
    invited_by = models.ForeignKey(
        "stores.StaffMember", on_delete=models.CASCADE, null=True, related_name="+"
    )
    # The device that it was sent from.
    device = models.ForeignKey(Device, on_delete=models.CASCADE, null=True, related_name="+")
    display_name = models.CharField(max_length=60)
    # The existing manager who gets the account. If null, accepting creates a staff member.
    staff_member = models.OneToOneField(
        "stores.StaffMember", on_delete=models.CASCADE, null=True, related_name="+"
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "email"], name="one_invitation_per_address")
        ]

    def __str__(self) -> str:
        return self.email
