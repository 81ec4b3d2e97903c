from accounts.tests.factories import AdminFactory, UserFactory
from community.tests.factories import CommentFactory, PostFactory
from community.tests.helpers import list_feed, list_feed_ids, send_comment
from core.tests.helpers import create_client


def send_block(blocker, member):
    return create_client(blocker).put(f"/blocked-members/{member.id}")


def test_block_hides_the_members_posts():
    user, post = UserFactory(), PostFactory()

    send_block(user, post.author)

    assert list_feed(user) == []


def test_block_hides_the_members_comments():
    user, comment = UserFactory(), CommentFactory()

    send_block(user, comment.author)

    page = create_client(user).get(f"/posts/{comment.post_id}/comments").json()
    assert (page["results"], list_feed(user)[0]["commentCount"]) == ([], 0)


def test_blocked_member_cannot_comment_on_the_blockers_post():
    member, post = UserFactory(), PostFactory()

    send_block(post.author, member)

    assert send_comment(member, post).status_code == 404


def test_blocked_admin_still_sees_the_blockers_posts():
    admin, post = AdminFactory(), PostFactory()

    send_block(post.author, admin)

    assert list_feed_ids(admin) == [post.id]


def test_unblocking_shows_the_posts_again():
    user, post = UserFactory(), PostFactory()
    send_block(user, post.author)

    create_client(user).delete(f"/blocked-members/{post.author_id}")

    assert list_feed_ids(user) == [post.id]


def test_list_has_only_the_users_own_blocks():
    user, member = UserFactory.create_batch(2)
    send_block(user, member)
    send_block(UserFactory(), user)

    page = create_client(user).get("/blocked-members").json()

    assert [block["member"]["id"] for block in page["results"]] == [str(member.id)]


def test_user_cannot_block_themselves():
    user = UserFactory()

    assert send_block(user, user).status_code == 404
