from datetime import timedelta

import pytest
from icalendar import Calendar
from sqlalchemy import update

from skillyard.core.transaction import begin_write
from skillyard.models.users import User
from tests.support.appointments import (
    build_period,
    cancel_appointment,
    create_appointment,
    send_response,
    set_own_reminder,
    update_appointment,
)


@pytest.fixture
async def feed_url(participant):
    return (await participant.client.get("/calendar-link")).json()["url"]


@pytest.fixture
def list_events(anonymous_client, feed_url):
    async def list_feed_events():
        return Calendar.from_ical((await anonymous_client.get(feed_url)).raise_for_status().content).events

    return list_feed_events


async def test_the_feed_is_served_as_a_calendar(anonymous_client, feed_url):
    response = await anonymous_client.get(feed_url)

    assert response.headers["content-type"] == "text/calendar; charset=utf-8"


async def test_the_feed_asks_for_an_hourly_refresh(anonymous_client, feed_url):
    assert "REFRESH-INTERVAL;VALUE=DURATION:PT1H\r\n" in (await anonymous_client.get(feed_url)).text


async def test_an_empty_feed_has_the_component_that_rfc_5545_requires(anonymous_client, feed_url):
    assert "BEGIN:VTIMEZONE\r\n" in (await anonymous_client.get(feed_url)).text


async def test_times_are_in_utc(anonymous_client, feed_url, appointment):
    assert "DTSTART:20270112T090000Z\r\nDTEND:20270112T103000Z\r\n" in (await anonymous_client.get(feed_url)).text


async def test_the_feed_holds_only_the_users_appointments(employee, appointment, list_events):
    await create_appointment(employee)

    assert [event["UID"] for event in await list_events()] == [appointment["id"]]


async def test_the_feed_covers_30_days_back_to_365_ahead(employee, participant, list_events):
    for day in ["2026-12-11", "2026-12-12", "2028-01-10", "2028-01-11"]:
        await create_appointment(employee, title=day, **build_period(f"{day} 10:00"), inviteeIds=[participant.id])

    assert [event["SUMMARY"] for event in await list_events()] == ["2026-12-12", "2028-01-10"]


async def test_an_edit_keeps_the_uid_and_raises_the_sequence(employee, appointment, list_events):
    await list_events()

    await update_appointment(employee, appointment, title="CAM")

    [event] = await list_events()
    assert (event["UID"], event["SEQUENCE"], event["SUMMARY"]) == (appointment["id"], 1, "CAM")


async def test_a_cancelled_event_says_so_in_status_and_title(employee, appointment, list_events):
    await cancel_appointment(employee, appointment)

    [event] = await list_events()
    assert (event["STATUS"], event["SUMMARY"]) == ("CANCELLED", "Cancelled: CAD practice")


async def test_the_alarm_uses_the_users_own_offset(participant, appointment, list_events):
    await set_own_reminder(participant, appointment, 60)

    [event] = await list_events()
    assert [alarm.TRIGGER for alarm in event.walk("VALARM")] == [timedelta(hours=-1)]


async def test_a_declined_event_has_no_alarm(participant, appointment, list_events):
    await send_response(participant, appointment, "declined")

    [event] = await list_events()
    assert event.walk("VALARM") == []


async def test_a_cancelled_event_has_no_alarm(employee, appointment, list_events):
    await cancel_appointment(employee, appointment)

    [event] = await list_events()
    assert event.walk("VALARM") == []


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("A\r\nSTATUS:CANCELLED", r"A\nSTATUS:CANCELLED"),
        (r"C:\Notes; a, b", r"C:\\Notes\; a\, b"),
        ("A\rSTATUS:CANCELLED", r"A\nSTATUS:CANCELLED"),
        ("Bell\x07", "Bell"),
    ],
)
async def test_a_title_stays_text(anonymous_client, employee, participant, feed_url, title, expected):
    await create_appointment(employee, title=title, inviteeIds=[participant.id])

    assert f"\r\nSUMMARY:{expected}\r\n" in (await anonymous_client.get(feed_url)).text


async def test_the_feed_holds_no_email_address(anonymous_client, feed_url, appointment):
    assert "@" not in (await anonymous_client.get(feed_url)).text


async def test_an_unchanged_feed_is_not_sent_again(clock, anonymous_client, feed_url, appointment):
    entity_tag = (await anonymous_client.get(feed_url)).headers["etag"]
    clock.advance(timedelta(hours=1))

    response = await anonymous_client.get(feed_url, headers={"If-None-Match": entity_tag})

    assert response.status_code == 304


async def test_a_move_changes_the_entity_tag(anonymous_client, employee, feed_url, appointment):
    entity_tag = (await anonymous_client.get(feed_url)).headers["etag"]
    await update_appointment(employee, appointment, **build_period("2027-01-12 11:00"))

    response = await anonymous_client.get(feed_url, headers={"If-None-Match": entity_tag})

    assert response.status_code == 200
    assert response.headers["etag"] != entity_tag


async def test_a_reset_replaces_the_address(anonymous_client, participant, feed_url):
    new_url = (await participant.client.post("/calendar-link/reset")).json()["url"]

    assert [(await anonymous_client.get(url)).status_code for url in (feed_url, new_url)] == [404, 200]


async def test_a_deactivated_users_feed_is_not_found(runtime, anonymous_client, participant, feed_url):
    async with begin_write(runtime) as transaction:
        await transaction.session.execute(update(User).where(User.id == participant.user.id).values(is_active=False))

    assert (await anonymous_client.get(feed_url)).status_code == 404


async def test_a_token_with_a_null_character_is_not_found(anonymous_client):
    assert (await anonymous_client.get("/calendar/a%00b.ics")).status_code == 404
