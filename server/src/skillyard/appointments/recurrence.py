"""Date arithmetic for series. Occurrences keep their wall-clock time in the centre's time zone."""

from datetime import UTC, date, datetime, timedelta
from itertools import count, islice, takewhile
from typing import NamedTuple
from zoneinfo import ZoneInfo

from skillyard.appointments.requests import SeriesRequest
from skillyard.appointments.schemas import SeriesSchema
from skillyard.core.errors import InvalidInputError

MAX_OCCURRENCE_COUNT = 260


class Period(NamedTuple):
    start: datetime
    end: datetime


def require_valid_period(period: Period) -> None:
    if period.end <= period.start:
        raise InvalidInputError("End must be after start", code="end_not_after_start")


def list_periods(first: Period, *, series: SeriesRequest | None, time_zone: ZoneInfo) -> list[Period]:
    """Return `first` alone, or its copy on each day of `series`."""
    require_valid_period(first)
    if series is None:
        return [first]
    days = _list_series_days(first.start.astimezone(time_zone).date(), series)
    return [copy_period_to_day(first, day=day, time_zone=time_zone) for day in days]


def copy_period_to_day(period: Period, *, day: date, time_zone: ZoneInfo) -> Period:
    offset = day - period.start.astimezone(time_zone).date()
    if not offset:
        return period
    start, end = ((instant.astimezone(time_zone) + offset).astimezone(UTC) for instant in period)
    # A start inside the hour that a DST transition skips can resolve to an instant after the end.
    return Period(start, end if end > start else start + (period.end - period.start))


def shift_series(series: SeriesSchema, *, offset: timedelta) -> SeriesSchema:
    weekdays = sorted((weekday - 1 + offset.days) % 7 + 1 for weekday in series.weekdays)
    return SeriesSchema(interval_weeks=series.interval_weeks, weekdays=weekdays, until=series.until + offset)


def _list_series_days(first_day: date, series: SeriesRequest) -> list[date]:
    first_monday = first_day - timedelta(days=first_day.weekday())
    candidates = (
        first_monday + timedelta(weeks=week_index, days=weekday - 1)
        for week_index in count(step=series.interval_weeks)
        for weekday in sorted(set(series.weekdays))
    )
    matches = (day for day in takewhile(lambda day: day <= series.until, candidates) if day >= first_day)
    days = list(islice(matches, MAX_OCCURRENCE_COUNT + 1))
    if not days:
        raise InvalidInputError(f"series has no occurrence from {first_day} until {series.until}", code="empty_series")
    if len(days) > MAX_OCCURRENCE_COUNT:
        raise InvalidInputError(f"series has more than {MAX_OCCURRENCE_COUNT} occurrences", code="series_too_long")
    return days
