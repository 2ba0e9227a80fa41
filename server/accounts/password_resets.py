from django.db import transaction
from django.utils import timezone

from accounts.codes import redeem_code, verify_code
from accounts.models import PasswordReset
from accounts.passwords import validate_new_password
from accounts.services import revoke_devices_in_setup
from accounts.tasks import mail_password_reset
from accounts.throttling import PASSWORD_LIMIT, RESET_MAIL_LIMIT


def request_password_reset(*, email: str) -> None:
    """The task looks the account up, so the request takes equally long for any address."""
    RESET_MAIL_LIMIT.count_attempt(email)
    transaction.on_commit(lambda: mail_password_reset.delay(email))


def reset_password(*, email: str, code: str, password: str, signs_out_devices: bool) -> None:
    """Registers stay signed in unless `signs_out_devices`, so that a reset interrupts no sale."""
    resets = PasswordReset.objects.filter(user__email__iexact=email, user__is_active=True)
    reset = verify_code(resets, email=email, code=code)
    validate_new_password(password)
    user = reset.user
    user.set_password(password)
    with transaction.atomic():
        redeem_code(reset)
        user.save(update_fields=["password"])
        revoke_devices_in_setup(user=user)
        if signs_out_devices:
            user.devices.filter(revoked_at=None).update(revoked_at=timezone.now())
    PASSWORD_LIMIT.clear_attempts(email)
