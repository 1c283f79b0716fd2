"""The socket, through the ASGI application and the real Redis channel layer."""

import asyncio
import json
import uuid
from datetime import timedelta

import pytest
from channels.testing import WebsocketCommunicator

from config.asgi import application
from pendlo.accounts.models import Session
from pendlo.accounts.sessions import create_session_token, end_sessions
from pendlo.rides.models import ChatMessage
from pendlo.rides.services.bookings import cancel_booking
from pendlo.rides.websocket import consumer
from pendlo.rides.websocket.database import run_database_call
from tests.factories import UserFactory
from tests.rides.helpers import DEPART_AT, ORIGIN, create_confirmed_booking

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 15
POSITION = {"lat": ORIGIN.lat, "lon": ORIGIN.lon, "heading": 90}


class Socket(WebsocketCommunicator):
    async def send_frame(self, channel, event, data):
        await self.send_json_to({"channel": channel, "event": event, "data": data})

    async def receive_event(self, event):
        while (frame := await self.receive_json_from(TIMEOUT_SECONDS))["event"] != event:
            assert frame["event"] != "error", frame
        return frame

    async def receive_close_code(self):
        while (message := await self.receive_output(TIMEOUT_SECONDS))["type"] != "websocket.close":
            pass
        return message["code"]


@pytest.fixture
def booking(offer, passenger):
    return create_confirmed_booking(offer, passenger)


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket(user=None, token=""):
        token = await run_database_call(create_session_token, user) if user else token
        socket = Socket(application, f"/ws?token={token}")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        if user:
            await socket.receive_event("heartbeat")
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.mark.parametrize("token", ["", "not-a-token", "%00%ff"])
async def test_invalid_token_closes_with_4401(open_socket, token):
    socket = await open_socket(token=token)

    assert await socket.receive_close_code() == 4401


async def test_unknown_path_is_refused():
    is_connected, _ = await Socket(application, "/ws/").connect(TIMEOUT_SECONDS)

    assert not is_connected


async def test_sign_out_closes_the_socket(open_socket, driver):
    socket = await open_socket(driver)

    await run_database_call(end_sessions, Session.objects.all())

    assert await socket.receive_close_code() == 4401


async def test_expired_session_closes_at_the_next_heartbeat(
    clock, monkeypatch, open_socket, driver
):
    monkeypatch.setattr(consumer, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    socket = await open_socket(driver)

    clock.shift(timedelta(days=30))

    assert await socket.receive_close_code() == 4401


async def test_expired_session_closes_no_other_socket(monkeypatch, open_socket, driver, passenger):
    monkeypatch.setattr(consumer, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    driver_socket, passenger_socket = await open_socket(driver), await open_socket(passenger)

    await run_database_call(Session.objects.filter(user=driver).delete)

    assert await driver_socket.receive_close_code() == 4401
    assert (await passenger_socket.receive_event("heartbeat"))["channel"] == "system"


async def test_message_reaches_both_sides(open_socket, driver, passenger, booking):
    driver_socket, passenger_socket = await open_socket(driver), await open_socket(passenger)
    key = str(uuid.uuid4())

    data = {"text": "Hi", "clientMessageId": key}
    await passenger_socket.send_frame(booking.channel_name, "chat.send", data)

    frame = await driver_socket.receive_event("chat.message")
    assert frame["channel"] == f"booking:{booking.id}"
    assert (frame["data"]["text"], frame["data"]["clientMessageId"]) == ("Hi", key)
    assert await passenger_socket.receive_event("chat.message") == frame


async def test_resent_message_is_acknowledged_again_and_stored_once(open_socket, driver, booking):
    socket = await open_socket(driver)
    data = {"text": "Hi", "clientMessageId": str(uuid.uuid4())}
    frames = []

    for _ in range(2):
        await socket.send_frame(booking.channel_name, "chat.send", data)
        frames.append(await socket.receive_event("chat.message"))

    assert frames[0] == frames[1]
    assert await run_database_call(ChatMessage.objects.count) == 1


async def test_outsider_cannot_write_to_a_chat(open_socket, booking):
    socket = await open_socket(await run_database_call(UserFactory))
    key = str(uuid.uuid4())

    await socket.send_frame(
        booking.channel_name, "chat.send", {"text": "Hi", "clientMessageId": key}
    )

    error = (await socket.receive_event("error"))["data"]
    assert (error["code"], error["clientMessageId"]) == ("not_found", key)


async def test_position_is_acknowledged_and_relayed(
    clock, open_socket, driver, passenger, offer, booking
):
    driver_socket, passenger_socket = await open_socket(driver), await open_socket(passenger)
    clock.move_to(DEPART_AT, tick=False)

    await driver_socket.send_frame(offer.channel_name, "loc.update", POSITION)

    await driver_socket.receive_event("loc.ack")
    frame = await passenger_socket.receive_event("loc.update")
    assert frame["channel"] == f"offer:{offer.id}"
    assert frame["data"].items() >= POSITION.items()


async def test_open_socket_of_a_cancelled_passenger_gets_no_position(
    clock, open_socket, driver, passenger, offer, booking
):
    driver_socket, passenger_socket = await open_socket(driver), await open_socket(passenger)
    clock.move_to(DEPART_AT, tick=False)
    await run_database_call(cancel_booking, driver, booking.id)
    await passenger_socket.receive_event("booking.state")

    await driver_socket.send_frame(offer.channel_name, "loc.update", POSITION)

    await driver_socket.receive_event("loc.ack")
    assert await passenger_socket.receive_nothing(0.5)


async def test_position_from_a_passenger_is_refused(clock, open_socket, passenger, offer, booking):
    socket = await open_socket(passenger)
    clock.move_to(DEPART_AT, tick=False)

    await socket.send_frame(offer.channel_name, "loc.update", POSITION)

    assert (await socket.receive_event("error"))["data"]["code"] == "not_found"


async def test_bad_frames_are_refused_and_the_socket_keeps_working(
    open_socket, driver, offer, booking
):
    def encode_frame(channel, event, data):
        return json.dumps({"channel": channel, "event": event, "data": data})

    socket = await open_socket(driver)
    chat_channel, offer_channel = booking.channel_name, offer.channel_name
    cases = [
        ("{", "invalid_frame"),
        ("[" * 16_000, "invalid_frame"),
        (encode_frame(chat_channel, "chat.send", "Hi"), "invalid_frame"),
        (encode_frame(chat_channel, "chat.send", {"text": "x" * 20_000}), "frame_too_large"),
        (encode_frame(chat_channel, "booking.state", {}), "unknown_event"),
        (encode_frame(offer_channel, "chat.send", {"text": "Hi"}), "invalid_channel"),
        (encode_frame(chat_channel, "chat.send", {"text": "\ud800"}), "invalid_input"),
        (
            encode_frame(offer_channel, "loc.update", POSITION | {"lat": float("nan")}),
            "invalid_input",
        ),
        (encode_frame(offer_channel, "loc.update", POSITION), "sharing_not_open"),
    ]

    for text, expected_code in cases:
        await socket.send_to(text)
        assert (await socket.receive_event("error"))["data"]["code"] == expected_code
    await socket.send_to(bytes_data=b"\x00")
    assert (await socket.receive_event("error"))["data"]["code"] == "invalid_frame"

    await socket.send_frame(chat_channel, "chat.send", {"text": "Hi"})
    assert (await socket.receive_event("chat.message"))["data"]["text"] == "Hi"


async def test_flood_is_throttled_then_closed_without_harm_to_others(
    monkeypatch, open_socket, driver, passenger, booking
):
    monkeypatch.setattr(consumer, "RATE_WINDOW_SECONDS", 3600)
    driver_socket, passenger_socket = await open_socket(driver), await open_socket(passenger)

    for _ in range(consumer.FLOOD_FRAMES_PER_WINDOW + 1):
        await passenger_socket.send_frame(booking.channel_name, "chat.send", {"text": "Spam"})

    assert await passenger_socket.receive_close_code() == 4429
    assert await run_database_call(ChatMessage.objects.count) == consumer.MAX_FRAMES_PER_WINDOW
    assert (await driver_socket.receive_event("chat.message"))["data"]["text"] == "Spam"


async def test_idle_socket_outlives_the_redis_timeout(open_socket, driver, booking):
    socket = await open_socket(driver)
    # Longer than the channel layer's socket_timeout of 5 s.
    await asyncio.sleep(6.5)

    await run_database_call(cancel_booking, driver, booking.id)

    assert (await socket.receive_event("booking.state"))["data"]["isOwnAction"] is True
