from django.db import transaction

from accounts.models import User
from dev.demo.accounts import create_demo_accounts
from dev.demo.logbook import create_demo_logs


@transaction.atomic
def load_demo_data() -> None:
    """Loads the fictional demo data, if the database has no users."""
    if User.objects.exists():
        return
    accounts = create_demo_accounts()
    create_demo_logs(accounts)
