"""Sets the chain's rates and issues past statements. Usage: python -m demo_royalties EMAIL"""

import sys

import django
from django.utils import timezone

# The whole weeks that the demo history always covers.
WEEK_COUNT = 7


def main() -> None:
    django.setup()
    from royalties.models import Rate
    from royalties.services import issue_statement
    from royalties.weeks import WEEK, get_week_start
    from stores.models import StaffMember

    memberships = StaffMember.objects.filter(auth_user__email=sys.argv[1])
    store = memberships.earliest("store__created_at").store
    first_week_start = get_week_start(store, timezone.now()) - WEEK_COUNT * WEEK
    if not Rate.objects.exists():
        Rate.objects.create(start_date=first_week_start, royalty_pct=5, marketing_pct=2)
    for week_index in range(WEEK_COUNT):
        issue_statement(store=store, week_start=first_week_start + week_index * WEEK)


if __name__ == "__main__":
    main()
