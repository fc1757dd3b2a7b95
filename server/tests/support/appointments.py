from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

BERLIN = ZoneInfo("Europe/Berlin")
TUESDAYS_IN_JANUARY = {"intervalWeeks": 1, "weekdays": [2], "until": "2027-01-26"}


def build_period(start, *, minutes=90):
    """Return `start` and `end` for a wall-clock time in Berlin, such as "2027-01-12 10:00"."""
    instant = datetime.fromisoformat(start).replace(tzinfo=BERLIN)
    return {"start": instant.isoformat(), "end": (instant + timedelta(minutes=minutes)).isoformat()}


def build_appointment_body(**fields):
    """The default is the day after the fake clock's start, from 10:00 to 11:30."""
    return {"title": "CAD practice", "location": "Room A 201", **build_period("2027-01-12 10:00"), **fields}


async def create_appointment(organizer, **fields):
    response = await organizer.client.post("/appointments", json=build_appointment_body(**fields))
    return response.raise_for_status().json()


async def create_series(organizer, **fields):
    """Return the occurrences by start. The default is 12, 19 and 26 January."""
    first = await create_appointment(organizer, **{"series": TUESDAYS_IN_JANUARY, **fields})
    return [item for item in await list_appointments(organizer) if item["seriesId"] == first["seriesId"]]


async def update_appointment(organizer, appointment, **fields):
    return (await organizer.client.patch(f"/appointments/{appointment['id']}", json=fields)).raise_for_status().json()


async def cancel_appointment(organizer, appointment, **fields):
    response = await organizer.client.post(f"/appointments/{appointment['id']}/cancel", json=fields)
    return response.raise_for_status().json()


async def send_response(invitee, appointment, response, **fields):
    path = f"/appointments/{appointment['id']}/response"
    return (await invitee.client.post(path, json={"response": response, **fields})).raise_for_status().json()


async def set_own_reminder(user, appointment, minutes, **fields):
    path = f"/appointments/{appointment['id']}/reminder"
    (await user.client.put(path, json={"reminderMinutes": minutes, **fields})).raise_for_status()


async def list_appointments(user):
    return sorted(await user.list_synced("appointments"), key=lambda appointment: appointment["start"])


async def list_notices(user, kind):
    return [notice for notice in await user.list_synced("notifications") if notice["kind"] == kind]
