"""Creates each missing account. Usage: create_accounts.py PASSWORD EMAIL..."""

import sys

import django
from django.contrib.auth import get_user_model


def main() -> None:
    django.setup()
    users = get_user_model().objects
    password, *emails = sys.argv[1:]
    for email in emails:
        if not users.filter(email=email).exists():
            users.create_user(email, password)


if __name__ == "__main__":
    main()
