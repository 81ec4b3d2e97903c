from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deletion_requested
from community.models import MemberBlock, PostImage
from core.files import delete_image_file

post_delete.connect(delete_image_file, sender=PostImage)


@receiver(post_delete, sender=PostImage)
def delete_thumbnail_file(instance: PostImage, **kwargs: Any) -> None:
    transaction.on_commit(lambda: instance.thumbnail.delete(save=False), robust=True)


@receiver(account_deletion_requested)
def delete_community_content(user: User, **kwargs: Any) -> None:
    """Removes what other members can see of `user`, without waiting for the deletion job."""
    user.posts.all().delete()
    user.comments.all().delete()
    user.post_likes.all().delete()
    MemberBlock.objects.filter(member=user).delete()
