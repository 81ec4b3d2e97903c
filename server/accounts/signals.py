"""Each signal is sent inside the transaction that causes it, with the keyword argument `user`."""

from django.dispatch import Signal

account_deletion_requested = Signal()
staff_verification_revoked = Signal()
