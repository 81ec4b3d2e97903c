from accounts.models import User


def lock_user(user: User) -> None:
    """Rereads `user`, and locks its row until the transaction ends."""
    # no_key lets other transactions insert rows that refer to the user.
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))
