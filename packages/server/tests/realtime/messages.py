"""Builds EFA responses and GTFS-Realtime messages. Clock times are on the reference date."""

from datetime import datetime
from xml.sax.saxutils import escape

from django.utils import timezone
from google.transit.gtfs_realtime_pb2 import FeedMessage

from pendlo.routing.service_days import TIME_ZONE
from tests.region.builders import REFERENCE_DATE


def parse_time(text):
    """`text` is a clock time such as "08:00", or an ISO 8601 date and time."""
    time = datetime.fromisoformat(text if "T" in text else f"{REFERENCE_DATE}T{text}")
    return time if time.tzinfo else time.replace(tzinfo=TIME_ZONE)


def parse_unix_time(text):
    return int(parse_time(text).timestamp())


def build_efa_row(scheduled, delay=None, *, line="1", key="1", info_lists="", **attributes):
    """`delay` is in minutes; `attributes` are those of itdDeparture."""
    time = parse_time(scheduled)
    attributes = {"gid": "A", "pointGid": attributes.get("gid", "A"), "platform": "0"} | attributes
    attribute_text = " ".join(f'{name}="{value}"' for name, value in attributes.items())
    delay_text = "" if delay is None else f'delay="{delay}"'
    return f"""
        <itdDeparture {attribute_text}>
          <itdDateTime>
            <itdDate year="{time.year}" month="{time.month}" day="{time.day}"/>
            <itdTime hour="{time.hour}" minute="{time.minute}"/>
          </itdDateTime>
          <itdServingLine number="{line}" direction="Süd" motType="4" stateless="x" key="{key}">
            <itdNoTrain {delay_text}/>
          </itdServingLine>
          <itdInfoLinkList>{info_lists}</itdInfoLinkList>
        </itdDeparture>"""


def build_info_list(title, html="", tag="itdLineInfoList"):
    return f"""
        <{tag}><infoLink>
          <infoLinkText>{title}</infoLinkText>
          <infoText><content>{escape(html)}</content></infoText>
        </infoLink></{tag}>"""


def build_efa_response(*rows, now=None, state="identified", root_info_lists=""):
    generated_at = parse_time(now) if now else timezone.localtime()
    return f"""<?xml version="1.0" encoding="UTF-8"?>
        <itdRequest now="{generated_at:%Y-%m-%dT%H:%M:%S}">
          <itdInfoLinkList>{root_info_lists}</itdInfoLinkList>
          <itdDepartureMonitorRequest>
            <itdOdv><itdOdvName state="{state}"/></itdOdv>
            <itdDepartureList>{"".join(rows)}</itdDepartureList>
          </itdDepartureMonitorRequest>
        </itdRequest>""".encode()


def build_trip_update(trip_id, *stop_updates, timestamp=None, delay=None, **descriptor):
    trip = {"trip_id": trip_id, "start_date": f"{REFERENCE_DATE:%Y%m%d}"} | descriptor
    update = {"trip": trip, "stop_time_update": stop_updates, "timestamp": timestamp}
    return {"trip_update": update | {"delay": delay}}


def build_delay(sequence, seconds):
    return {"stop_sequence": sequence, "departure": {"delay": seconds}}


def build_skip(sequence):
    return {"stop_sequence": sequence, "schedule_relationship": "SKIPPED"}


def build_alert(*informed_entities, titles=None, periods=()):
    """`titles` maps languages to texts."""
    translations = [
        {"language": language or None, "text": text}
        for language, text in (titles or {"": "Detour"}).items()
    ]
    alert = {"informed_entity": informed_entities, "header_text": {"translation": translations}}
    return {"alert": alert | {"active_period": periods}}


def build_feed_message(*entities, **header):
    header = {"gtfs_realtime_version": "2.0", "timestamp": int(timezone.now().timestamp())} | header
    entities = [{"id": str(index)} | entity for index, entity in enumerate(entities)]
    return FeedMessage(header=header, entity=entities).SerializeToString()
