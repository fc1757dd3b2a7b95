import re
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache, lru_cache
from typing import NamedTuple

from icalendar import Alarm, Calendar, Component, Event, Timezone, vDuration, vText

from skillyard.appointments.formatting import format_place

CACHED_EVENT_COUNT = 50_000
CALENDAR_NAME = "Skillyard"
REFRESH_INTERVAL = timedelta(hours=1)
CALENDAR_FOOTER = b"END:VCALENDAR\r\n"

# RFC 5545 allows no control character in TEXT except tab. icalendar escapes the line breaks.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


class FeedEvent(NamedTuple):
    """Everything that one VEVENT depends on, which makes it the cache key."""

    id: str
    title: str
    start: datetime
    end: datetime
    location: str | None
    online: bool
    description: str | None
    cancellation_reason: str | None
    revision: int
    updated_at: datetime
    organizer_name: str | None
    reminder_minutes: int
    is_cancelled: bool
    is_declined: bool


class LiteralText(vText):
    r"""vText turns a backslash followed by N into a line break, which would corrupt text such as "C:\Notes"."""

    def to_ical(self) -> bytes:
        return rb"\\".join(vText(part).to_ical() for part in CONTROL_CHARACTERS.sub("", self).split("\\"))


def serialize_feed(events: Sequence[FeedEvent]) -> bytes:
    # A VCALENDAR needs at least one component.
    components = b"".join(map(serialize_event, events)) if events else _serialize_utc_time_zone()
    return _serialize_header() + components + CALENDAR_FOOTER


@lru_cache(maxsize=CACHED_EVENT_COUNT)
def serialize_event(event: FeedEvent) -> bytes:
    return _serialize_component(build_event(event))


def build_event(event: FeedEvent) -> Event:
    is_attended = not (event.is_cancelled or event.is_declined)
    component = Event()
    component.add("UID", event.id)
    component.add("SEQUENCE", event.revision - 1)
    # Without a METHOD, DTSTAMP is the time of the last revision.
    component.add("DTSTAMP", event.updated_at)
    component.add("LAST-MODIFIED", event.updated_at)
    component.add("DTSTART", event.start)
    component.add("DTEND", event.end)
    # Some calendars show a cancelled event like any other, so the title says it too.
    component.add("SUMMARY", LiteralText(f"Cancelled: {event.title}" if event.is_cancelled else event.title))
    component.add("STATUS", "CANCELLED" if event.is_cancelled else "CONFIRMED")
    component.add("TRANSP", "OPAQUE" if is_attended else "TRANSPARENT")
    if place := format_place(location=event.location, online=event.online):
        component.add("LOCATION", LiteralText(place))
    if description := _format_description(event):
        component.add("DESCRIPTION", LiteralText(description))
    if is_attended:
        component.add_component(_build_alarm(event))
    return component


def _format_description(event: FeedEvent) -> str:
    paragraphs = [
        event.cancellation_reason and f"Cancelled: {event.cancellation_reason}",
        event.description,
        event.organizer_name and f"Organiser: {event.organizer_name}",
    ]
    return "\n\n".join(paragraph for paragraph in paragraphs if paragraph)


def _build_alarm(event: FeedEvent) -> Alarm:
    alarm = Alarm()
    alarm.add("ACTION", "DISPLAY")
    alarm.add("DESCRIPTION", LiteralText(event.title))
    alarm.add("TRIGGER", timedelta(minutes=-event.reminder_minutes))
    return alarm


@cache
def _serialize_header() -> bytes:
    calendar = Calendar()
    calendar.add("VERSION", "2.0")
    calendar.add("PRODID", "-//Skillyard//Calendar feed//EN")
    calendar.add("NAME", CALENDAR_NAME)
    calendar.add("X-WR-CALNAME", CALENDAR_NAME)
    calendar.add("REFRESH-INTERVAL", vDuration(REFRESH_INTERVAL), parameters={"VALUE": "DURATION"})
    calendar.add("X-PUBLISHED-TTL", vDuration(REFRESH_INTERVAL))
    return _serialize_component(calendar).removesuffix(CALENDAR_FOOTER)


@cache
def _serialize_utc_time_zone() -> bytes:
    return _serialize_component(Timezone.from_tzid("UTC"))


def _serialize_component(component: Component) -> bytes:
    content: bytes = component.to_ical()
    return content
