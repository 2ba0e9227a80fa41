"""Gives an account's store eight weeks of history. Usage: python -m demo_history EMAIL"""

import sys

import django

django.setup()

from demo_history.seed import seed_history  # noqa: E402

seed_history(sys.argv[1])
