from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from skillyard.appointments import cancellation, creation, editing, queries
from skillyard.appointments.availability import list_busy_users
from skillyard.appointments.feed.routes import router as feed_router
from skillyard.appointments.reminders.preferences import save_reminder_preference
from skillyard.appointments.requests import (
    AvailabilityRequest,
    CancelAppointmentRequest,
    CreateAppointmentRequest,
    InvitationResponseRequest,
    ReminderPreferenceRequest,
    UpdateAppointmentRequest,
)
from skillyard.appointments.responses import save_response
from skillyard.appointments.schemas import AppointmentSchema, BusyUserSchema
from skillyard.auth.dependencies import CurrentUser
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import CurrentRuntime
from skillyard.core.transaction import begin_read

AppointmentId = Annotated[UUID, Path(alias="id")]

router = APIRouter(tags=["appointments"])


@router.post("/appointments", status_code=HTTPStatus.CREATED)
async def create_appointment(
    body: CreateAppointmentRequest, runtime: CurrentRuntime, user: CurrentUser
) -> AppointmentSchema:
    """For a series, the response is the first occurrence. Repeating an `id` returns the existing appointment."""
    async with begin_synced_write(runtime) as transaction:
        return await creation.create_appointment(transaction, request=body, organizer=user)


@router.post("/appointments/availability")
async def check_availability(
    body: AvailabilityRequest, runtime: CurrentRuntime, user: CurrentUser
) -> list[BusyUserSchema]:
    async with begin_read(runtime) as transaction:
        return await list_busy_users(transaction, request=body, actor=user)


@router.get("/appointments/{id}")
async def get_appointment(
    appointment_id: AppointmentId, runtime: CurrentRuntime, user: CurrentUser
) -> AppointmentSchema:
    async with begin_read(runtime) as transaction:
        return await queries.get_appointment(transaction, appointment_id=appointment_id, user_id=user.id)


@router.patch("/appointments/{id}")
async def update_appointment(
    appointment_id: AppointmentId, body: UpdateAppointmentRequest, runtime: CurrentRuntime, user: CurrentUser
) -> AppointmentSchema:
    """An older `revision` gets 409 `stale_revision`, unless the appointment already has the requested values."""
    async with begin_synced_write(runtime) as transaction:
        return await editing.update_appointment(transaction, appointment_id=appointment_id, request=body, actor=user)


@router.post("/appointments/{id}/cancel")
async def cancel_appointment(
    appointment_id: AppointmentId,
    runtime: CurrentRuntime,
    user: CurrentUser,
    body: CancelAppointmentRequest | None = None,
) -> AppointmentSchema:
    request = body or CancelAppointmentRequest()
    async with begin_synced_write(runtime) as transaction:
        return await cancellation.cancel_appointment(
            transaction, appointment_id=appointment_id, request=request, actor=user
        )


@router.post("/appointments/{id}/response")
async def respond_to_invitation(
    appointment_id: AppointmentId, body: InvitationResponseRequest, runtime: CurrentRuntime, user: CurrentUser
) -> AppointmentSchema:
    async with begin_synced_write(runtime) as transaction:
        return await save_response(transaction, appointment_id=appointment_id, request=body, user_id=user.id)


@router.put("/appointments/{id}/reminder", status_code=HTTPStatus.NO_CONTENT)
async def set_own_reminder(
    appointment_id: AppointmentId, body: ReminderPreferenceRequest, runtime: CurrentRuntime, user: CurrentUser
) -> None:
    async with begin_synced_write(runtime) as transaction:
        await save_reminder_preference(transaction, appointment_id=appointment_id, request=body, user_id=user.id)


router.include_router(feed_router)
