from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.db.models import Q
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied, ValidationError

from accounts.authentication import StoreScope
from accounts.codes import redeem_code, verify_code
from accounts.models import Invitation, User
from accounts.passwords import confirm_password, validate_new_password
from accounts.selectors import filter_open_invitations
from accounts.services import revoke_devices_in_setup
from accounts.tasks import INVITATION_LIFETIME_DAYS, mail_invitation
from accounts.throttling import INVITATION_MAIL_LIMIT, STORE_INVITATION_LIMIT
from core.errors import ConflictError
from stores.models import StaffMember
from stores.selectors import filter_active_managers
from stores.services import create_manager
from sync.revisions import lock_store


@dataclass(frozen=True)
class InvitationPreview:
    store_id: UUID | None
    store_name: str | None
    has_account: bool
    needs_pin: bool


def send_invitation(*, invitation: Invitation) -> None:
    """Save `invitation` with a full lifetime, void its earlier code and mail a new one."""
    invitation.code_hash = ""
    invitation.failed_attempt_count = 0
    invitation.sent_at = timezone.now()
    invitation.expires_at = invitation.sent_at + timedelta(days=INVITATION_LIFETIME_DAYS)
    invitation.save()
    transaction.on_commit(lambda: mail_invitation.delay(str(invitation.id)))


def invite_manager(
    *,
    scope: StoreScope,
    invited_by_id: UUID,
    email: str,
    display_name: str,
    staff_member_id: UUID | None,
) -> Invitation:
    """Send an invitation that replaces the store's earlier one to that address or staff member.

    It never looks `email` up, so its result cannot reveal whether an account exists.
    """
    managers = filter_active_managers().filter(store_id=scope.store_id)
    replaced = Q(email=email)
    with lock_store(scope.store_id):
        if not managers.filter(id=invited_by_id).exists():
            raise PermissionDenied("Only a manager can send an invitation.")
        if staff_member_id:
            if not managers.filter(id=staff_member_id, auth_user=None).exists():
                raise ConflictError("Only an active manager without an account can be invited.")
            replaced |= Q(staff_member_id=staff_member_id)
        STORE_INVITATION_LIMIT.count_attempt(str(scope.store_id))
        INVITATION_MAIL_LIMIT.count_attempt(f"{scope.store_id}:{email}")
        Invitation.objects.filter(replaced, store_id=scope.store_id).delete()
        invitation = Invitation(
            store_id=scope.store_id,
            device_id=scope.device_id,
            invited_by_id=invited_by_id,
            email=email,
            display_name=display_name,
            staff_member_id=staff_member_id,
        )
        send_invitation(invitation=invitation)
    return invitation


def preview_invitation(*, email: str, code: str) -> InvitationPreview:
    invitation = _verify_invitation(email, code)
    return InvitationPreview(
        store_id=invitation.store_id,
        store_name=invitation.store.name if invitation.store else None,
        has_account=User.objects.filter(email__iexact=email).exists(),
        needs_pin=_needs_pin(invitation),
    )


def accept_invitation(*, email: str, code: str, password: str, pin_hash: str = "") -> None:
    """Create the account with `password`, or verify that an existing one has that password."""
    invitation = _verify_invitation(email, code)
    if _needs_pin(invitation) and not pin_hash:
        raise ValidationError("Choose a PIN.")
    existing_user = User.objects.filter(email__iexact=email).first()
    if existing_user:
        confirm_password(user=existing_user, password=password)
    else:
        validate_new_password(password)

    with transaction.atomic():
        user = existing_user or _create_account(email, password)
        if invitation.store_id:
            _join_store(user, invitation.store_id, invitation, pin_hash)
        else:
            user.is_invited_to_set_up = True
            user.save(update_fields=["is_invited_to_set_up"])
        # Last, to take the store's lock before the invitation's, as `invite_manager` does.
        redeem_code(invitation)


def _create_account(email: str, password: str) -> User:
    try:
        return User.objects.create(email=email, password=make_password(password))
    except IntegrityError as error:
        raise ConflictError("This address has just been given an account. Sign in.") from error


def _verify_invitation(email: str, code: str) -> Invitation:
    return verify_code(filter_open_invitations().filter(email=email), email=email, code=code)


def _needs_pin(invitation: Invitation) -> bool:
    return invitation.store_id is not None and invitation.staff_member_id is None


def _join_store(user: User, store_id: UUID, invitation: Invitation, pin_hash: str) -> None:
    with lock_store(store_id) as store_revision:
        if user.memberships.filter(store_id=store_id).exists():
            raise ConflictError(
                "Your account is already on this store’s staff. "
                "Sign in, or ask a manager to make you active again."
            )
        if invitation.staff_member_id:
            StaffMember.objects.filter(id=invitation.staff_member_id).update(
                auth_user=user, revision=store_revision.allocate()
            )
        else:
            create_manager(
                store_revision, user=user, display_name=invitation.display_name, pin_hash=pin_hash
            )
    revoke_devices_in_setup(user=user)
