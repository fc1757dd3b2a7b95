"""Gives one user every kind of data."""

from dataclasses import dataclass
from uuid import UUID

from skillyard.core.transaction import begin_write
from skillyard.models.base import Base
from skillyard.models.meetings import MeetingBan, MeetingPeer
from tests.support.administration import decide_request, request_deletion, set_photo
from tests.support.appointments import build_period, create_appointment, set_own_reminder, update_appointment
from tests.support.chat import create_message, start_direct_chat, start_group_chat
from tests.support.groups import create_group, create_group_post
from tests.support.images import create_image
from tests.support.news import save_post

PRIVATE_TEXT = "Private words"
COLLEAGUE_TEXT = "Words of the colleague"


@dataclass(frozen=True)
class PersonalData:
    private_image_ids: list[UUID]
    published_image_id: UUID


def list_user_references():
    tables = Base.metadata.tables.values()
    return [key for table in tables for key in table.foreign_keys if key.column.table.name == "users"]


async def create_personal_data(runtime, *, editor, colleague, admin):
    """Every text of `editor` that erasure removes contains PRIVATE_TEXT."""
    image_ids = [await create_image(runtime, owner=editor) for _ in range(6)]
    published_id, photo_id, message_image_id, group_image_id, draft_image_id, _unattached_id = image_ids

    (await set_photo(editor, photo_id)).raise_for_status()
    await save_post(editor, imageIds=[str(published_id)])
    await save_post(editor, title=PRIVATE_TEXT, body=PRIVATE_TEXT, published=False, imageIds=[str(draft_image_id)])
    await _create_chats(runtime, editor, colleague, image_id=message_image_id)
    await _create_appointments(editor, colleague)
    group_id = await create_group(editor, colleague)
    await create_group_post(editor, group_id, PRIVATE_TEXT, image_ids=[group_image_id])
    await create_group_post(colleague, group_id, COLLEAGUE_TEXT)
    await _create_meeting(runtime, editor, group_id=group_id)
    await _create_settings(editor)
    await decide_request(admin, await request_deletion(editor), state="rejected", reason=PRIVATE_TEXT)
    return PersonalData(private_image_ids=image_ids[1:], published_image_id=published_id)


async def _create_chats(runtime, user, colleague, *, image_id):
    for conversation_id in (await start_direct_chat(user, colleague), await start_group_chat(colleague, user)):
        await create_message(runtime, sender=colleague, conversation_id=conversation_id, text=COLLEAGUE_TEXT)
        await create_message(
            runtime, sender=user, conversation_id=conversation_id, text=PRIVATE_TEXT, image_ids=[image_id]
        )
        (await user.client.patch(f"/read-markers/{conversation_id}", json={"muted": True})).raise_for_status()


async def _create_appointments(user, colleague):
    for start in ("2027-01-08 10:00", "2027-01-12 10:00"):
        appointment = await create_appointment(user, inviteeIds=[colleague.id], **build_period(start))
        await update_appointment(user, appointment, location="Room B 114")
    await set_own_reminder(user, await create_appointment(colleague, inviteeIds=[user.id]), 60)


async def _create_meeting(runtime, user, *, group_id):
    response = await user.client.post("/meetings", json={"sourceType": "group", "sourceId": group_id})
    keys = {"meeting_id": UUID(response.raise_for_status().json()["id"]), "user_id": user.user.id}
    async with begin_write(runtime) as transaction:
        peer = MeetingPeer(**keys, microphone_on=True, camera_on=True, joined_revision=0, last_seen_at=transaction.now)
        transaction.session.add_all([peer, MeetingBan(**keys)])


async def _create_settings(user):
    await user.client.put("/devices/current", json={"pushToken": PRIVATE_TEXT, "platform": "android"})
    await user.client.put("/notification-settings", json={"disabledKinds": ["news"], "emailEnabled": True})
    await user.client.post("/auth/reset", json={"email": user.email})
