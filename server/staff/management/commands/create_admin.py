from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.phone_numbers import normalize_phone_number
from core.errors import ApiError
from staff.services import grant_admin_role


class Command(BaseCommand):
    help = "Makes the account of a phone number an admin, and creates it if necessary."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("phone")

    def handle(self, *args: Any, phone: str, **options: Any) -> None:
        try:
            user = grant_admin_role(phone=normalize_phone_number(phone))
        except ApiError as error:
            raise CommandError(str(error)) from error
        self.stdout.write(f"{user.phone} is an admin and signs in with an SMS code.")
