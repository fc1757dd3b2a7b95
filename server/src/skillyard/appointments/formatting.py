"""The wording of times, places and changes in notices and mail. Times are in the centre's time zone."""

from datetime import datetime
from zoneinfo import ZoneInfo

from skillyard.appointments.schemas import AppointmentSchema


def format_day(instant: datetime, time_zone: ZoneInfo) -> str:
    local = instant.astimezone(time_zone)
    return f"{local:%a} {local.day} {local:%b}"


def format_time(instant: datetime, time_zone: ZoneInfo) -> str:
    return f"{instant.astimezone(time_zone):%H:%M}"


def format_day_and_time(instant: datetime, time_zone: ZoneInfo) -> str:
    return f"{format_day(instant, time_zone)}, {format_time(instant, time_zone)}"


def format_place(*, location: str | None, online: bool) -> str | None:
    if location and online:
        return f"{location} and online"
    return "Online" if online else location


def format_period(appointment: AppointmentSchema, time_zone: ZoneInfo) -> str:
    return f"{format_day_and_time(appointment.start, time_zone)} – {_format_end(appointment, time_zone)}"


def format_summary(appointment: AppointmentSchema, time_zone: ZoneInfo) -> str:
    """Example: "Tue 12 Jan, 10:00 – 11:30 · Room B 114"."""
    place = format_place(location=appointment.location, online=appointment.online)
    return join_parts(format_period(appointment, time_zone), place)


def format_difference(before: AppointmentSchema, after: AppointmentSchema, time_zone: ZoneInfo) -> str:
    """Example: "Tue 12 Jan, 10:00 → 11:00 · Room A 201 → B 114"."""
    start = format_day_and_time(before.start, time_zone)
    if before.start != after.start:
        is_same_day = _is_same_day(before.start, after.start, time_zone)
        start += f" → {(format_time if is_same_day else format_day_and_time)(after.start, time_zone)}"

    has_new_end = before.end != after.end and before.end - before.start != after.end - after.start
    end = f"ends {_format_end(before, time_zone)} → {_format_end(after, time_zone)}" if has_new_end else None

    old_place = format_place(location=before.location, online=before.online) or "No location"
    new_place = format_place(location=after.location, online=after.online) or "No location"
    return join_parts(start, end, f"{old_place} → {new_place}" if old_place != new_place else None)


def join_parts(*parts: str | None) -> str:
    return " · ".join(part for part in parts if part)


def _format_end(appointment: AppointmentSchema, time_zone: ZoneInfo) -> str:
    is_same_day = _is_same_day(appointment.start, appointment.end, time_zone)
    return (format_time if is_same_day else format_day_and_time)(appointment.end, time_zone)


def _is_same_day(first: datetime, second: datetime, time_zone: ZoneInfo) -> bool:
    return first.astimezone(time_zone).date() == second.astimezone(time_zone).date()
