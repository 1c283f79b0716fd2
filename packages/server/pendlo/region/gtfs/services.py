"""The validity of a feed and the dates on which each of its services runs."""

from dataclasses import dataclass
from datetime import date, timedelta

import numpy as np
import polars as pl

from pendlo.region.gtfs import files
from pendlo.region.gtfs.archive import FeedArchive, FeedError
from pendlo.region.gtfs.table import read_table
from pendlo.routing.timetable import BoolColumn

SERVICE_ADDED = 1
# Bounds the calendar of feeds that run "until 99991231".
MAX_DISTANCE_FROM_REFERENCE_DATE = timedelta(days=5 * 366)


@dataclass(frozen=True)
class Services:
    ids: pl.Series
    start_date: date
    end_date: date
    is_active: BoolColumn  # Indexed by service, then by days since start_date.


def read_services(
    archive: FeedArchive, feed_info: pl.DataFrame, used_ids: pl.Series, reference_date: date
) -> Services:
    calendar = read_table(archive, files.CALENDAR)
    calendar.reject_where(
        pl.col("end_date") < pl.col("start_date"),
        "end_date {end_date} is before start_date {start_date}.",
    )
    calendar_dates = read_table(archive, files.CALENDAR_DATES)
    for table in (calendar, calendar_dates):
        # With a mistyped id, a trip would run on a holiday, or never.
        table.warn_where(
            ~pl.col("service_id").is_in(used_ids.implode()),
            "the row has no effect: no trip has service_id {service_id!r}.",
        )
    weeks, exceptions = calendar.rows, calendar_dates.rows
    start_date, end_date = _find_validity(archive, weeks, exceptions, feed_info)
    if end_date < reference_date:
        raise FeedError(
            archive.path, f"expired on {end_date}, before the reference date {reference_date}."
        )
    if start_date - reference_date > MAX_DISTANCE_FROM_REFERENCE_DATE:
        raise FeedError(
            archive.path,
            f"starts on {start_date}, over five years after the reference date {reference_date}.",
        )
    if start_date > reference_date:
        archive.add_warning(f"is not valid before {start_date}.")
    start_date = reference_date - min(reference_date - start_date, MAX_DISTANCE_FROM_REFERENCE_DATE)
    end_date = reference_date + min(end_date - reference_date, MAX_DISTANCE_FROM_REFERENCE_DATE)

    # The services of calendar.txt come first, in its order.
    ids = pl.concat([weeks["service_id"], exceptions["service_id"]]).unique(maintain_order=True)
    dates = pl.date_range(start_date, end_date, eager=True)
    is_active = np.zeros((len(ids), len(dates)), dtype=np.bool_)
    is_active[: weeks.height] = _expand_weeks(weeks, dates)
    exceptions = exceptions.filter(pl.col("date").is_between(start_date, end_date))
    service_indexes = exceptions["service_id"].cast(pl.Enum(ids)).to_physical().to_numpy()
    day_indexes = (exceptions["date"] - start_date).dt.total_days().to_numpy()
    is_added = exceptions["exception_type"] == SERVICE_ADDED
    is_active[service_indexes, day_indexes] = is_added.to_numpy()
    return Services(ids, start_date, end_date, is_active)


def _find_validity(
    archive: FeedArchive, weeks: pl.DataFrame, exceptions: pl.DataFrame, feed_info: pl.DataFrame
) -> tuple[date, date]:
    """Returns the date range of the calendars, narrowed to the range in feed_info.txt."""
    added_dates = exceptions.filter(exception_type=SERVICE_ADDED)["date"]
    dates = pl.concat([weeks["start_date"], weeks["end_date"], added_dates]).sort()
    if dates.is_empty():
        raise FeedError(archive.path, "neither calendar.txt nor calendar_dates.txt has a service.")
    start_date = max([dates[0], *feed_info["feed_start_date"].drop_nulls()])
    end_date = min([dates[-1], *feed_info["feed_end_date"].drop_nulls()])
    if end_date < start_date:
        cause = f"its date range excludes all services, which run from {dates[0]} to {dates[-1]}."
        raise FeedError(archive.path, cause, files.FEED_INFO.name)
    return start_date, end_date


def _expand_weeks(weeks: pl.DataFrame, dates: pl.Series) -> BoolColumn:
    runs_on_weekday = weeks.select(files.WEEKDAY_COLUMNS).to_numpy().astype(np.bool_)
    days = dates.to_numpy()
    return np.asarray(
        runs_on_weekday[:, dates.dt.weekday().to_numpy() - 1]
        & (weeks["start_date"].to_numpy()[:, None] <= days)
        & (days <= weeks["end_date"].to_numpy()[:, None])
    )
