"""Each task generates the code that it mails, so that no code passes through the broker.

A repeated run mails a new code, which replaces the earlier one.
"""

from datetime import timedelta
from typing import Any

from anymail.exceptions import AnymailAPIError  # type: ignore[import-untyped]
from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.codes import generate_code, hash_code
from accounts.models import Invitation, PasswordReset, User

INVITATION_LIFETIME_DAYS = 7
RESET_LIFETIME_MINUTES = 30
# smtplib's errors derive from OSError.
DELIVERY_ERRORS = (OSError, AnymailAPIError)


@shared_task(autoretry_for=DELIVERY_ERRORS, retry_backoff=10, max_retries=6)
def mail_invitation(invitation_id: str) -> None:
    code = generate_code()
    invitations = Invitation.objects.filter(id=invitation_id)
    invitations.update(code_hash=hash_code(code))
    if invitation := invitations.first():
        _send_template(
            "accounts/invitation.txt",
            {"invitation": invitation, "code": code, "lifetime_days": INVITATION_LIFETIME_DAYS},
            subject="Your invitation to Poppyseed",
            recipient=invitation.email,
        )


@shared_task(autoretry_for=DELIVERY_ERRORS, retry_backoff=10, max_retries=4)
def mail_password_reset(email: str) -> None:
    user = User.objects.filter(email__iexact=email, is_active=True).first()
    if user is None:
        return
    code = generate_code()
    PasswordReset.objects.update_or_create(
        user=user,
        defaults={
            "code_hash": hash_code(code),
            "expires_at": timezone.now() + timedelta(minutes=RESET_LIFETIME_MINUTES),
            "failed_attempt_count": 0,
        },
    )
    _send_template(
        "accounts/password_reset.txt",
        {"code": code, "lifetime_minutes": RESET_LIFETIME_MINUTES},
        subject="Reset your Poppyseed password",
        recipient=user.email,
    )


def _send_template(name: str, context: dict[str, Any], *, subject: str, recipient: str) -> None:
    send_mail(subject, render_to_string(name, context), None, [recipient])
