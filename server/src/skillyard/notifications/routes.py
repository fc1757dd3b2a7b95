from http import HTTPStatus
from uuid import uuid4

from fastapi import APIRouter

from skillyard.auth.dependencies import CurrentUser, CurrentViewer
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import CurrentRuntime
from skillyard.core.transaction import begin_write
from skillyard.models.notifications import NotificationKind
from skillyard.notifications.creation import NewNotification, create_notifications
from skillyard.notifications.devices import save_device
from skillyard.notifications.schemas import DeviceRequest, NotificationIdsRequest, NotificationSettingsSchema
from skillyard.notifications.settings import save_notification_settings
from skillyard.notifications.updates import acknowledge_notifications, mark_notifications_read

router = APIRouter(tags=["notifications"])


@router.put("/devices/current", status_code=HTTPStatus.NO_CONTENT)
async def register_device(body: DeviceRequest, runtime: CurrentRuntime, viewer: CurrentViewer) -> None:
    async with begin_write(runtime) as transaction:
        await save_device(transaction, viewer=viewer, push_token=body.push_token, platform=body.platform)


@router.post("/notifications/acknowledge", status_code=HTTPStatus.NO_CONTENT)
async def acknowledge_receipt(body: NotificationIdsRequest, runtime: CurrentRuntime, user: CurrentUser) -> None:
    async with begin_write(runtime) as transaction:
        await acknowledge_notifications(transaction, user_id=user.id, ids=body.ids)


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
async def read_notifications(body: NotificationIdsRequest, runtime: CurrentRuntime, user: CurrentUser) -> None:
    async with begin_synced_write(runtime) as transaction:
        await mark_notifications_read(transaction, user_id=user.id, ids=body.ids)


@router.post("/notifications/test", status_code=HTTPStatus.NO_CONTENT)
async def send_test_notification(runtime: CurrentRuntime, user: CurrentUser) -> None:
    notification = NewNotification(
        user_id=user.id,
        key=f"test:{uuid4()}",
        kind=NotificationKind.TEST,
        title="Test notification",
        body="Notifications reach this phone.",
    )
    async with begin_synced_write(runtime) as transaction:
        await create_notifications(transaction, notifications=[notification])


@router.put("/notification-settings", status_code=HTTPStatus.NO_CONTENT)
async def update_notification_settings(
    body: NotificationSettingsSchema, runtime: CurrentRuntime, user: CurrentUser
) -> None:
    async with begin_synced_write(runtime) as transaction:
        await save_notification_settings(transaction, user_id=user.id, settings=body)
