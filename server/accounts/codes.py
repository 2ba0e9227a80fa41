"""Mailed codes: 8 characters of Crockford's Base32, of which only an HMAC is stored."""

import re
from typing import TypeVar

from django.db import transaction
from django.db.models import QuerySet
from django.utils.crypto import constant_time_compare, get_random_string, salted_hmac
from rest_framework import status
from rest_framework.exceptions import APIException

from accounts.models import MailedCode
from accounts.throttling import CODE_LIMIT

CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CONFUSABLE_LETTERS = str.maketrans("OIL", "011")

CodeRow = TypeVar("CodeRow", bound=MailedCode)


class WrongCodeError(APIException):
    """One error for every cause, so that it reveals nothing about the address."""

    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "wrong_code"
    default_detail = (
        "That code is not right for this address, or no longer works. "
        "Check the newest e-mail, or ask for a new code."
    )


def generate_code() -> str:
    return "-".join(get_random_string(4, CODE_ALPHABET) for _ in range(2))


def hash_code(code: str) -> str:
    """Hash `code`, ignoring case and everything but letters and digits."""
    characters = re.sub(r"[^0-9A-Z]", "", code.upper()).translate(CONFUSABLE_LETTERS)
    return salted_hmac("accounts.codes", characters, algorithm="sha256").hexdigest()


def verify_code(rows: QuerySet[CodeRow], *, email: str, code: str) -> CodeRow:
    """Return the one of `email`'s `rows` that `code` redeems, or raise WrongCodeError.

    Call it outside a transaction, whose rollback would undo the count of a failed attempt.
    """
    CODE_LIMIT.count_attempt(email)
    with transaction.atomic():
        locked_rows = rows.select_for_update(of=["self"]).order_by("id")
        candidates = [row for row in locked_rows if row.is_redeemable]
        for row in candidates:
            if constant_time_compare(row.code_hash, hash_code(code)):
                return row
        for row in candidates:
            row.failed_attempt_count += 1
            row.save(update_fields=["failed_attempt_count"])
    raise WrongCodeError


def redeem_code(row: MailedCode) -> None:
    """Delete `row`. Raise WrongCodeError if it was redeemed or replaced since `verify_code`."""
    unchanged_row = type(row)._default_manager.filter(id=row.id, code_hash=row.code_hash)
    deleted_count, _ = unchanged_row.delete()
    if deleted_count == 0:
        raise WrongCodeError
