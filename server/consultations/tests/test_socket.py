import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from consultations.tests.factories import ConsultationFactory
from consultations.tests.helpers import (
    UNAUTHORIZED_USERS,
    post_action,
    post_message,
    request_deletion,
    revoke_assigned_staff,
    unverify_assigned_staff,
)

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 20
ACCESS_ENDED_FRAME = {"type": "websocket.close", "code": 4403}


async def run_sync(function, *arguments, **keyword_arguments):
    return await database_sync_to_async(lambda: function(*arguments, **keyword_arguments))()


def create_socket(consultation, user):
    headers = [(b"authorization", f"Bearer {AccessToken.for_user(user)}".encode())]
    return WebsocketCommunicator(application, f"/consultations/{consultation.id}/events", headers)


async def is_accepted(socket):
    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
    return is_connected


@pytest.fixture
async def connect_socket():
    sockets = []

    async def connect(consultation, user):
        sockets.append(create_socket(consultation, user))
        assert await is_accepted(sockets[-1])
        return sockets[-1]

    yield connect
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.mark.parametrize("user_kind", UNAUTHORIZED_USERS)
async def test_unauthorized_user_is_refused(consultation, user_kind):
    user = await run_sync(UNAUTHORIZED_USERS[user_kind], consultation)

    assert not await is_accepted(create_socket(consultation, user))


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Bearer invalid", b"Basic abc"])
async def test_invalid_header_is_refused(consultation, header):
    path = f"/consultations/{consultation.id}/events"
    socket = WebsocketCommunicator(application, path, [(b"authorization", header)])

    assert not await is_accepted(socket)


async def test_production_ignores_a_token_in_subprotocols(consultation, owner):
    path = f"/consultations/{consultation.id}/events"
    subprotocols = ["bearer", str(AccessToken.for_user(owner))]

    assert not await is_accepted(WebsocketCommunicator(application, path, [], subprotocols))


async def test_unknown_path_is_refused():
    assert not await is_accepted(WebsocketCommunicator(application, "/unknown"))


async def test_stored_message_is_broadcast(connect_socket, consultation, owner, staff_user):
    socket = await connect_socket(consultation, owner)

    response = await run_sync(post_message, consultation, staff_user)

    event = await socket.receive_json_from(TIMEOUT_SECONDS)
    assert event == {"type": "message", "message": response.json()}


async def test_acceptance_is_broadcast(connect_socket, owner, staff_user):
    waiting = await run_sync(ConsultationFactory, profile__owner_user=owner)
    socket = await connect_socket(waiting, owner)

    await run_sync(post_action, waiting, staff_user, "accept")

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "assigned"}


async def test_closed_is_the_last_event(connect_socket, consultation, owner, staff_user):
    socket = await connect_socket(consultation, owner)

    await run_sync(post_action, consultation, staff_user, "close")

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "closed"}
    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close"}


async def test_typing_reaches_only_the_other_side(connect_socket, consultation, owner, staff_user):
    owner_socket = await connect_socket(consultation, owner)
    staff_socket = await connect_socket(consultation, staff_user)

    await owner_socket.send_json_to({"type": "typing"})

    assert await staff_socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "typing"}
    assert await owner_socket.receive_nothing()


async def test_pong_reports_chat_state(connect_socket, consultation, owner):
    await run_sync(post_message, consultation, owner)
    socket = await connect_socket(consultation, owner)

    await socket.send_json_to({"type": "ping"})

    event = await socket.receive_json_from(TIMEOUT_SECONDS)
    assert event == {"type": "pong", "lastMessageId": 1, "status": "assigned"}


@pytest.mark.parametrize("frame", ["text", "[]", '{"type": []}', "[" * 5000], ids=len)
async def test_invalid_frame_ends_socket(connect_socket, consultation, owner, frame):
    socket = await connect_socket(consultation, owner)

    await socket.send_to(frame)

    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == 4400


@pytest.mark.parametrize(
    "end_access",
    [
        revoke_assigned_staff,
        lambda consultation: request_deletion(consultation.staff_user),
        lambda consultation: request_deletion(consultation.profile.owner_user),
        lambda consultation: consultation.profile.delete(),
    ],
    ids=["revocation", "staff_deletion", "owner_deletion", "profile_deletion"],
)
async def test_socket_ends_when_access_does(connect_socket, consultation, staff_user, end_access):
    socket = await connect_socket(consultation, staff_user)

    await run_sync(end_access, consultation)

    assert await socket.receive_output(TIMEOUT_SECONDS) == ACCESS_ENDED_FRAME


async def test_access_is_rechecked_before_a_message(
    connect_socket, consultation, owner, staff_user
):
    socket = await connect_socket(consultation, staff_user)
    await run_sync(unverify_assigned_staff, consultation)

    await run_sync(post_message, consultation, owner)

    assert await socket.receive_output(TIMEOUT_SECONDS) == ACCESS_ENDED_FRAME


async def test_socket_ends_after_its_token_expires(
    connect_socket, consultation, owner, time_machine
):
    socket = await connect_socket(consultation, owner)
    time_machine.move_to(timezone.now() + 2 * AccessToken.lifetime)

    await socket.send_json_to({"type": "ping"})

    assert await socket.receive_output(TIMEOUT_SECONDS) == ACCESS_ENDED_FRAME
