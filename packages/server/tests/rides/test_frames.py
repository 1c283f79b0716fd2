"""Property tests: any frame gives a reply or an API error, never another exception."""

import json

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from rest_framework.exceptions import APIException

from pendlo.rides.websocket.frames import parse_frame
from pendlo.rides.websocket.handlers import encode_error, handle_frame
from tests.rides.helpers import DEPART_AT, create_confirmed_booking

texts = st.text(st.characters(exclude_categories=()), max_size=20)
values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.just(10**400) | st.floats() | texts,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(texts, children, max_size=3),
    max_leaves=5,
)
coordinates = st.floats(-90, 90) | values
chat_data = st.fixed_dictionaries(
    {"text": texts | values}, optional={"clientMessageId": st.uuids().map(str) | values}
)
location_data = st.fixed_dictionaries(
    {"lat": coordinates, "lon": coordinates}, optional={"heading": coordinates}
)


def test_any_frame_is_handled_or_refused(clock, driver, offer):
    chat_channel = create_confirmed_booking(offer).channel_name
    clock.move_to(DEPART_AT, tick=False)
    frames = st.one_of(
        st.tuples(st.just(chat_channel), st.just("chat.send"), chat_data),
        st.tuples(st.just(offer.channel_name), st.just("loc.update"), location_data),
        st.tuples(values, st.just("chat.send") | values, values),
    ).map(lambda parts: json.dumps(dict(zip(("channel", "event", "data"), parts, strict=True))))

    @given(frames | texts)
    @settings(max_examples=400, suppress_health_check=HealthCheck)
    def check_frame(text):
        frame = None
        try:
            frame = parse_frame(text)
            reply = handle_frame(driver, frame)
        except APIException as error:
            reply = encode_error(error, frame)
        assert reply is None or json.loads(reply.encode())["event"] in {
            "chat.message",
            "loc.ack",
            "error",
        }

    check_frame()
