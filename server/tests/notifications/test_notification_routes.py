from datetime import timedelta

from sqlalchemy import select

from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.transaction import begin_read
from skillyard.models.notifications import Device, NotificationKind
from skillyard.notifications.creation import NewNotification, create_notifications
from skillyard.notifications.jobs import delete_old_notifications

DEVICE = {"pushToken": "phone-1", "platform": "android"}


async def create_notification(runtime, user):
    notification = NewNotification(user_id=user.user.id, key="key", kind=NotificationKind.TEST, title="Test", body="")
    async with begin_synced_write(runtime) as transaction:
        await create_notifications(transaction, notifications=[notification])
    return (await user.list_synced("notifications"))[0]


async def list_device_user_ids(runtime):
    async with begin_read(runtime) as transaction:
        return [str(user_id) for user_id in await transaction.session.scalars(select(Device.user_id))]


async def test_one_key_makes_one_notification(runtime, participant):
    await create_notification(runtime, participant)
    await create_notification(runtime, participant)

    assert len(await participant.list_synced("notifications")) == 1


async def test_read_state_syncs(runtime, participant):
    notification = await create_notification(runtime, participant)

    await participant.client.post("/notifications/read", json={"ids": [notification["id"]]})

    assert (await participant.list_synced("notifications"))[0]["readAt"] == "2027-01-11T08:00:00Z"


async def test_reading_updates_the_badge_of_other_devices(runtime, participant, connect_socket):
    notification = await create_notification(runtime, participant)
    socket = await connect_socket(participant.token)

    await participant.client.post("/notifications/read", json={"ids": [notification["id"]]})

    assert await socket.receive_event("badge:update") == {}


async def test_user_cannot_read_a_notification_of_another(runtime, participant, employee):
    notification = await create_notification(runtime, participant)

    await employee.client.post("/notifications/read", json={"ids": [notification["id"]]})

    assert (await participant.list_synced("notifications"))[0]["readAt"] is None


async def test_old_notification_is_deleted(runtime, participant, clock):
    await create_notification(runtime, participant)

    clock.advance(timedelta(days=31))
    await delete_old_notifications(runtime)

    assert await participant.list_synced("notifications") == []


async def test_settings_sync_with_the_account(participant):
    settings = {"disabledKinds": ["news"], "emailEnabled": False}

    await participant.client.put("/notification-settings", json=settings)

    assert (await participant.list_synced("accounts"))[0]["notificationSettings"] == settings


async def test_registering_a_device_twice_keeps_one(runtime, participant):
    await participant.client.put("/devices/current", json=DEVICE)
    await participant.client.put("/devices/current", json=DEVICE)

    assert await list_device_user_ids(runtime) == [participant.id]


async def test_device_passes_to_its_next_user(runtime, participant, employee):
    await participant.client.put("/devices/current", json=DEVICE)

    await employee.client.put("/devices/current", json=DEVICE)

    assert await list_device_user_ids(runtime) == [employee.id]


async def test_sign_out_removes_the_device(runtime, participant):
    await participant.client.put("/devices/current", json=DEVICE)

    await participant.client.post("/auth/logout")

    assert await list_device_user_ids(runtime) == []
