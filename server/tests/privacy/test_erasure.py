import pytest

from skillyard.core.errors import ApplicationError
from tests.support.administration import erase_user, get_person, invite_user, set_photo, sign_in
from tests.support.appointments import build_period, create_appointment
from tests.support.chat import create_message, start_direct_chat
from tests.support.groups import create_group, get_group
from tests.support.images import create_image
from tests.support.news import save_post


async def test_user_can_no_longer_sign_in(participant, admin, anonymous_client):
    await erase_user(admin, participant)

    response = await sign_in(anonymous_client, email=participant.email, password=participant.password)
    assert response.status_code == 401


async def test_socket_is_closed(participant, admin, connect_socket):
    socket = await connect_socket(participant.token)

    await erase_user(admin, participant)

    assert await socket.receive_event("disconnect") == "server disconnect"


async def test_only_the_confirmation_mail_is_sent(participant, admin, anonymous_client, deliver_mail):
    await anonymous_client.post("/auth/reset", json={"email": participant.email})

    await erase_user(admin, participant)

    assert [(mail.recipient, mail.subject) for mail in await deliver_mail()] == [
        (participant.email, "Your Skillyard data has been deleted")
    ]


async def test_address_can_be_used_again(participant, admin):
    await erase_user(admin, participant)

    assert (await invite_user(admin, email=participant.email))["id"] != participant.id


async def test_photo_sent_image_and_feed_return_404(participant, employee, admin, runtime, anonymous_client):
    await set_photo(participant, await create_image(runtime, owner=participant))
    conversation_id = await start_direct_chat(participant, employee)
    image_ids = [await create_image(runtime, owner=participant)]
    await create_message(runtime, sender=participant, conversation_id=conversation_id, image_ids=image_ids)
    [image] = (await employee.list_synced("messages"))[0]["images"]
    photo_url = (await get_person(employee, participant.id))["photoUrl"]
    feed_url = (await participant.client.get("/calendar-link")).json()["url"]
    urls = [image["url"], image["thumbnailUrl"], photo_url, feed_url]
    assert [(await anonymous_client.get(url)).status_code for url in urls] == [200] * 4

    await erase_user(admin, participant)

    assert [(await anonymous_client.get(url)).status_code for url in urls] == [404] * 4


async def test_other_side_of_a_direct_chat_is_kept(participant, employee, admin, runtime):
    conversation_id = await start_direct_chat(participant, employee)
    for sender in (participant, employee):
        await create_message(runtime, sender=sender, conversation_id=conversation_id)

    await erase_user(admin, participant)

    assert [message["senderId"] for message in await employee.list_synced("messages")] == [employee.id]


async def test_direct_chat_becomes_read_only(participant, employee, admin, runtime):
    conversation_id = await start_direct_chat(participant, employee)
    await create_message(runtime, sender=employee, conversation_id=conversation_id)

    await erase_user(admin, participant)

    with pytest.raises(ApplicationError) as refusal:
        await create_message(runtime, sender=employee, conversation_id=conversation_id)
    assert refusal.value.code == "recipient_unavailable"


async def test_published_news_is_kept_without_its_author(editor, participant, admin):
    await save_post(editor, title="Job fair")
    await participant.cache.synchronize()

    await erase_user(admin, editor)

    assert [(post["title"], post["authorId"]) for post in await participant.list_synced("posts")] == [
        ("Job fair", None)
    ]


async def test_past_appointment_is_kept_without_its_organizer(employee, participant, admin):
    await create_appointment(employee, inviteeIds=[participant.id], **build_period("2027-01-08 10:00"))

    await erase_user(admin, employee)

    [appointment] = await participant.list_synced("appointments")
    assert (appointment["status"], appointment["organizerId"]) == ("scheduled", None)


async def test_future_appointment_is_cancelled_with_a_notice(employee, participant, admin):
    await create_appointment(employee, inviteeIds=[participant.id])

    await erase_user(admin, employee)

    assert [item["status"] for item in await participant.list_synced("appointments")] == ["cancelled"]
    assert "cancelled" in [item["kind"] for item in await participant.list_synced("notifications")]


async def test_group_passes_to_another_of_its_employees(employee, editor, participant, admin):
    group_id = await create_group(employee, participant, editor)

    await erase_user(admin, employee)

    assert (await get_group(participant, group_id))["ownerId"] == editor.id


async def test_group_without_another_employee_passes_to_the_administrator(employee, participant, admin):
    group_id = await create_group(employee, participant)

    await erase_user(admin, employee)

    assert (await get_group(participant, group_id))["ownerId"] == admin.id


async def test_administrator_who_erases_themselves_leaves_groups_to_another(admin, participant, create_user):
    other_admin = await create_user("admin")
    group_id = await create_group(admin, participant)

    await erase_user(admin, admin)

    assert (await get_group(participant, group_id))["ownerId"] == other_admin.id
