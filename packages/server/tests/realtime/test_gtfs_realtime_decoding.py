"""Decoding entity by entity equals decoding the whole GTFS-Realtime message."""

import pytest
from google.transit.gtfs_realtime_pb2 import FeedMessage

from pendlo.realtime.errors import FeedError
from pendlo.realtime.gtfs_realtime.decoding import decode_feed
from tests.realtime.messages import build_alert, build_delay, build_feed_message, build_trip_update

ENTITIES = [build_trip_update("1", *[build_delay(1, 60)] * 100), build_alert({"stop_id": "A"})]


def decode_message(body):
    header, entities = decode_feed(body)
    return FeedMessage(header=header, entity=list(entities))


def test_header_may_follow_the_entities():
    expected = FeedMessage.FromString(build_feed_message(*ENTITIES))
    parts = [FeedMessage(entity=expected.entity), FeedMessage(header=expected.header)]

    assert decode_message(b"".join(part.SerializePartialToString() for part in parts)) == expected


@pytest.mark.parametrize(
    "extension",
    [
        pytest.param(b"\xc0\x3e\x80\x01", id="varint"),
        pytest.param(b"\xc1\x3e12345678", id="64 bits"),
        pytest.param(b"\xc2\x3e\x03abc", id="length-delimited"),
        pytest.param(b"\xc5\x3e1234", id="32 bits"),
    ],
)
def test_unknown_extension_field_is_skipped(extension):
    body = build_feed_message(*ENTITIES)

    assert decode_message(extension + body) == FeedMessage.FromString(body)


@pytest.mark.parametrize("missing_byte_count", [1, 10, 100])
def test_truncated_message_is_a_feed_error(missing_byte_count):
    with pytest.raises(FeedError, match="malformed"):
        decode_message(build_feed_message(*ENTITIES)[:-missing_byte_count])
