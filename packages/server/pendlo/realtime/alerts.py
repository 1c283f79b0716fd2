"""Service alerts, and the departures and legs that they apply to."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import date
from typing import NamedTuple

from pendlo.routing.service_days import TripRun
from pendlo.routing.timetable import Timetable

NO_LANGUAGE = ""
DEFAULT_LANGUAGE = "en"


class Alert(NamedTuple):
    """Plain text in one language."""

    title: str
    text: str


class Translation(NamedTuple):
    language: str
    text: str


class Period(NamedTuple):
    """Unix times; `start` is inclusive, `end` exclusive, and an open bound is infinite."""

    start: float
    end: float


class Selector(NamedTuple):
    """Conditions that must all hold. None is no condition."""

    trip_indexes: frozenset[int] | None = None
    service_date: date | None = None
    line_indexes: frozenset[int] | None = None
    direction_id: int | None = None
    platform_indexes: frozenset[int] | None = None


class FeedAlert(NamedTuple):
    """Applies where any selector matches, during any period; without periods, at all times."""

    titles: tuple[Translation, ...]
    texts: tuple[Translation, ...]
    selectors: tuple[Selector, ...]
    periods: tuple[Period, ...] = ()

    def is_active(self, start: float, end: float) -> bool:
        """Returns whether the alert is active at any time from `start` to `end` inclusive."""
        return not self.periods or any(
            period.start <= end and start < period.end for period in self.periods
        )

    def select_language(self, language: str) -> Alert:
        title = _select_translation(self.titles, language)
        text = _select_translation(self.texts, language)
        return Alert(title, text) if title else Alert(text, "")


type _Entries = defaultdict[int, list[tuple[FeedAlert, Selector]]]


class AlertIndex:
    """Files each selector under its most specific condition, so that a lookup reads few."""

    def __init__(self, timetable: Timetable, alerts: Iterable[FeedAlert]) -> None:
        self._timetable = timetable
        self._by_trip: _Entries = defaultdict(list)
        self._by_line: _Entries = defaultdict(list)
        self._by_platform: _Entries = defaultdict(list)
        for alert in alerts:
            for selector in alert.selectors:
                self._add_selector(alert, selector)

    def find_trip_alerts(self, trip_run: TripRun, platform_indexes: set[int]) -> list[FeedAlert]:
        """Returns the alerts for passengers who board or leave `trip_run` at the platforms."""
        trips = self._timetable.trips
        line_index = int(trips.line_index[trip_run.trip_index])
        entries = [*self._by_trip.get(trip_run.trip_index, ()), *self._by_line.get(line_index, ())]
        trip_alerts = [
            alert
            for alert, selector in entries
            if selector.service_date in (None, trip_run.service_date)
            and (selector.line_indexes is None or line_index in selector.line_indexes)
            and (
                selector.direction_id is None
                or selector.direction_id == trips.direction_id[trip_run.trip_index]
            )
            and (selector.platform_indexes is None or selector.platform_indexes & platform_indexes)
        ]
        return [*trip_alerts, *self.find_platform_alerts(platform_indexes)]

    def find_platform_alerts(self, platform_indexes: Iterable[int]) -> Iterator[FeedAlert]:
        """Yields the alerts that concern the platforms whatever the trip."""
        for platform_index in sorted(platform_indexes):
            for alert, _ in self._by_platform.get(platform_index, ()):
                yield alert

    def _add_selector(self, alert: FeedAlert, selector: Selector) -> None:
        for entries, keys in (
            (self._by_trip, selector.trip_indexes),
            (self._by_line, selector.line_indexes),
            (self._by_platform, selector.platform_indexes),
        ):
            if keys is not None:
                for key in keys:
                    entries[key].append((alert, selector))
                return


def translate_active_alerts(
    alerts: Iterable[FeedAlert], start: float, end: float, language: str
) -> list[Alert]:
    """Returns the distinct alerts that are active between the Unix times `start` and `end`."""
    return list(
        dict.fromkeys(
            alert.select_language(language) for alert in alerts if alert.is_active(start, end)
        )
    )


def _select_translation(translations: tuple[Translation, ...], language: str) -> str:
    for candidate in (_get_primary_subtag(language), NO_LANGUAGE, DEFAULT_LANGUAGE):
        for translation in translations:
            if _get_primary_subtag(translation.language) == candidate:
                return translation.text
    return translations[0].text if translations else ""


def _get_primary_subtag(language: str) -> str:
    return language.partition("-")[0].lower()
