from django.core.management import call_command
from django.db import transaction

from accounts.models import User
from dev.demo.accounts import create_demo_accounts
from dev.demo.logbook import create_demo_logs


@transaction.atomic
def load_demo_data() -> None:
    """Loads the food seed, and the fictional demo data if the database has no users."""
    call_command("load_food_seed")
    if User.objects.exists():
        return
    accounts = create_demo_accounts()
    create_demo_logs(accounts)
