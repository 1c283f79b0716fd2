"""Archives and feed responses that expand in memory are refused under a memory cap."""

import os
import threading
import zipfile

import pytest
from google.transit.gtfs_realtime_pb2 import FeedMessage

from pendlo.realtime.download import download_body
from pendlo.realtime.efa import parser as efa_parser
from pendlo.realtime.errors import FeedError
from pendlo.realtime.gtfs_realtime import parser as gtfs_realtime_parser
from pendlo.realtime.gtfs_realtime.identifiers import IdResolver
from pendlo.region.errors import RegionImportError
from pendlo.region.gtfs.archive import FeedArchive
from tests.bad_input.memory_limit import MEBIBYTE, limit_memory, requires_prlimit
from tests.realtime.feed_server import FeedServer
from tests.realtime.messages import build_alert, build_feed_message
from tests.region.builders import FeedBuilder

pytestmark = requires_prlimit

HEADROOM_MEBIBYTES = 128


def limit_own_memory():
    return limit_memory(os.getpid(), HEADROOM_MEBIBYTES)


def write_expanding_archive(path, declared_size=None):
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED) as archive:
        with archive.open("stop_times.txt", "w") as member:
            for _ in range(2 * HEADROOM_MEBIBYTES):
                member.write(bytes(MEBIBYTE))
        if declared_size is not None:
            archive.getinfo("stop_times.txt").file_size = declared_size
    return path


def test_memory_cap_stops_a_larger_allocation():
    with limit_own_memory(), pytest.raises(MemoryError):
        bytearray(16 * HEADROOM_MEBIBYTES * MEBIBYTE)


@pytest.mark.parametrize(
    ("declared_size", "expected_cause"),
    [(None, "compression ratio exceeds"), (1000, "cannot be extracted")],
)
def test_expanding_archive_is_refused(tmp_path, declared_size, expected_cause):
    path = write_expanding_archive(tmp_path / "feed.zip", declared_size)

    with limit_own_memory(), pytest.raises(RegionImportError, match=expected_cause):
        FeedArchive(path).read_bytes("stop_times.txt")


def test_xml_entity_expansion_is_refused():
    entities = "".join(f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(10))
    body = f'<!DOCTYPE r [<!ENTITY e0 "x">{entities}]><itdRequest now="&e10;"/>'.encode()

    with limit_own_memory(), pytest.raises(FeedError, match="DTDForbidden"):
        efa_parser.parse_board(body, 0)


def test_xml_nested_up_to_the_size_limit_is_refused():
    depth = efa_parser.MAX_RESPONSE_BYTES // len("<a></a>")

    with limit_own_memory(), pytest.raises(FeedError):
        efa_parser.parse_board(b"<a>" * depth + b"</a>" * depth, 0)


def fill_gtfs_realtime_message(part):
    """Concatenated messages are one message, so this repeats `part` up to the size limit."""
    header = build_feed_message()
    return header + part * ((gtfs_realtime_parser.MAX_RESPONSE_BYTES - len(header)) // len(part))


def serialize_entity(**fields):
    return FeedMessage(entity=[fields]).SerializePartialToString()


@pytest.fixture
def resolver(activate_region):
    feed = FeedBuilder()
    for line in range(100):
        feed.add_trip("A 08:00, B 08:10", line=str(line))
    return IdResolver(activate_region(feed), [0])


@pytest.mark.parametrize(
    ("entity", "expected_cause"),
    [
        pytest.param({}, "entities", id="empty entities"),
        pytest.param(
            {"trip_update": {"stop_time_update": [{}] * 300_000}}, "bytes", id="large entities"
        ),
        pytest.param(
            {"trip_update": {"stop_time_update": [{}] * 250_000}}, "list items", id="stop updates"
        ),
        pytest.param(build_alert(periods=[{}] * 1000), "alerts have .* items", id="periods"),
        pytest.param(build_alert(*[{}] * 1000), "alerts have .* items", id="empty selectors"),
        pytest.param(build_alert(*[{"route_type": 3}] * 1000), "targets", id="broad selectors"),
    ],
)
def test_expanding_gtfs_realtime_message_is_refused(resolver, entity, expected_cause):
    body = fill_gtfs_realtime_message(serialize_entity(**entity))

    with limit_own_memory(), pytest.raises(FeedError, match=expected_cause):
        gtfs_realtime_parser.parse_feed(body, resolver, now=0)


def test_gtfs_realtime_message_of_repeated_headers_is_refused(resolver):
    body = fill_gtfs_realtime_message(build_feed_message())

    with limit_own_memory(), pytest.raises(FeedError, match="header exceeds"):
        gtfs_realtime_parser.parse_feed(body, resolver, now=0)


def test_download_stops_at_the_size_limit():
    with FeedServer() as server:
        server.body = bytes(2 * HEADROOM_MEBIBYTES * MEBIBYTE)
        thread = threading.Thread(target=server.handle_request)
        thread.start()

        with limit_own_memory(), pytest.raises(FeedError, match="exceeds"):
            download_body(server.url, efa_parser.MAX_RESPONSE_BYTES)
        thread.join()
