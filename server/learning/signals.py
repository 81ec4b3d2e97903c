from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deletion_requested


@receiver(account_deletion_requested)
def delete_learning_content(user: User, **kwargs: Any) -> None:
    user.articles.all().delete()
    user.lectures.all().delete()
