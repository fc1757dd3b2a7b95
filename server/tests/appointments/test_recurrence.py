from datetime import UTC, datetime, timedelta

import pytest

from skillyard.appointments.recurrence import Period, list_periods
from skillyard.appointments.requests import SeriesRequest
from skillyard.core.errors import InvalidInputError
from tests.support.appointments import BERLIN


def expand_series(start, *, minutes=90, interval_weeks=1, weekdays, until):
    instant = datetime.fromisoformat(start).replace(tzinfo=BERLIN).astimezone(UTC)
    series = SeriesRequest(interval_weeks=interval_weeks, weekdays=weekdays, until=until)
    return list_periods(Period(instant, instant + timedelta(minutes=minutes)), series=series, time_zone=BERLIN)


def format_starts(periods):
    return [f"{period.start:%m-%d %H:%M}Z" for period in periods]


def test_occurrences_keep_their_wall_clock_time_across_dst():
    periods = expand_series("2027-03-22 08:00", weekdays=[1], until="2027-03-29")

    assert format_starts(periods) == ["03-22 07:00Z", "03-29 06:00Z"]


def test_a_fortnightly_series_counts_weeks_from_the_monday_of_its_start():
    periods = expand_series("2027-01-13 08:00", interval_weeks=2, weekdays=[3, 1], until="2027-01-31")

    assert format_starts(periods) == ["01-13 07:00Z", "01-25 07:00Z", "01-27 07:00Z"]


def test_a_series_begins_on_the_first_chosen_weekday():
    periods = expand_series("2027-01-11 08:00", weekdays=[5], until="2027-01-15")

    assert format_starts(periods) == ["01-15 07:00Z"]


def test_weekdays_are_those_of_the_centres_time_zone():
    periods = expand_series("2027-01-11 00:30", weekdays=[1], until="2027-01-18")

    assert format_starts(periods) == ["01-10 23:30Z", "01-17 23:30Z"]


def test_an_occurrence_in_the_skipped_dst_hour_keeps_its_duration():
    _, period = expand_series("2027-03-21 02:30", minutes=30, weekdays=[7], until="2027-03-28")

    assert period.end - period.start == timedelta(minutes=30)


def test_260_occurrences_are_allowed():
    assert len(expand_series("2027-01-04 08:00", weekdays=[1, 2, 3, 4, 5], until="2028-01-02")) == 260


def test_261_occurrences_are_refused():
    with pytest.raises(InvalidInputError, match="more than 260"):
        expand_series("2027-01-04 08:00", weekdays=[1, 2, 3, 4, 5], until="2028-01-03")


def test_a_series_that_ends_before_it_starts_is_refused():
    with pytest.raises(InvalidInputError, match="no occurrence"):
        expand_series("2027-01-11 08:00", weekdays=[1], until="2027-01-10")
