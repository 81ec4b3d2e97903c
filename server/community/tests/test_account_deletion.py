from accounts.models import User
from accounts.signals import account_deletion_requested
from community.tests.factories import CommentFactory, PostFactory, PostReportFactory
from community.tests.helpers import list_feed


def test_deletion_request_removes_the_users_posts():
    account_deletion_requested.send(User, user=PostFactory().author)

    assert list_feed() == []


def test_deletion_request_removes_the_users_likes_and_comments():
    comment = CommentFactory()
    comment.post.likes.create(user=comment.author)

    account_deletion_requested.send(User, user=comment.author)

    [post] = list_feed()
    assert (post["likeCount"], post["commentCount"]) == (0, 0)


def test_report_outlives_its_reporter():
    report = PostReportFactory()

    report.reporter.delete()

    report.refresh_from_db()
    assert report.reporter is None
