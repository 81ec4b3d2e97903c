from django.core.management import call_command
from django.db import transaction

from accounts.models import User
from dev.demo.accounts import create_demo_accounts
from dev.demo.care import create_demo_care_plans
from dev.demo.community import create_demo_posts
from dev.demo.consultations import create_demo_consultations
from dev.demo.devices import create_demo_devices
from dev.demo.learning import create_demo_learning_content
from dev.demo.logbook import create_demo_logs
from dev.demo.shop import create_demo_shop
from dev.demo.staff import create_demo_staff_applications


@transaction.atomic
def load_demo_data() -> None:
    """Loads the food seed, and the fictional demo data if the database has no users."""
    call_command("load_food_seed")
    if User.objects.exists():
        return
    accounts = create_demo_accounts()
    create_demo_logs(accounts)
    create_demo_staff_applications(accounts)
    create_demo_consultations(accounts)
    create_demo_care_plans(accounts)
    create_demo_devices(accounts)
    create_demo_posts(accounts)
    create_demo_learning_content(accounts)
    create_demo_shop(accounts)
