"""Keeps the appointments that invite a group in step with it. The groups feature calls these functions."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update

from skillyard.appointments.changes import AppointmentChange
from skillyard.appointments.invitees import build_invitations
from skillyard.appointments.queries import list_appointments
from skillyard.appointments.schemas import AppointmentSchema
from skillyard.appointments.storage import save_changes
from skillyard.appointments.sync import record_appointment_changes
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.queries import match_any_id
from skillyard.models.appointments import Appointment, Invitation


async def invite_group_members(
    transaction: SyncedTransaction, *, group_id: UUID, user_ids: Collection[UUID], actor_id: UUID | None
) -> None:
    """Invite users who joined the group to its unfinished appointments."""
    changes = [
        _replace_group_invitees(appointment, appointment.invitee_ids | set(user_ids))
        for appointment in await _list_unfinished_appointments(transaction, group_id=group_id, user_ids=user_ids)
        if not appointment.cancelled and not appointment.attendee_ids.issuperset(user_ids)
    ]
    await _save_invitee_changes(transaction, changes=changes, actor_id=actor_id)


async def uninvite_group_members(
    transaction: SyncedTransaction, *, group_id: UUID, user_ids: Collection[UUID], actor_id: UUID | None
) -> None:
    """Take the group's unfinished appointments from users who left it, unless they are invited personally."""
    changes = [
        _replace_group_invitees(appointment, appointment.invitee_ids - set(user_ids))
        for appointment in await _list_unfinished_appointments(transaction, group_id=group_id, user_ids=user_ids)
        if (appointment.invitee_ids - appointment.personal_invitee_ids).intersection(user_ids)
    ]
    await _save_invitee_changes(transaction, changes=changes, actor_id=actor_id)


async def record_group_rename(transaction: SyncedTransaction, *, group_id: UUID) -> None:
    """Appointments carry their group's name."""
    appointment_ids = await transaction.session.scalars(select(Appointment.id).where(Appointment.group_id == group_id))
    record_appointment_changes(transaction, appointment_ids=appointment_ids)


async def detach_group(transaction: SyncedTransaction, *, group_id: UUID) -> None:
    """Call before deleting the group. Its appointments stay, and its members become personal invitees."""
    appointment_ids = list(
        await transaction.session.scalars(
            update(Appointment)
            .where(Appointment.group_id == group_id)
            .values(group_id=None, revision=Appointment.revision + 1, updated_at=transaction.now)
            .returning(Appointment.id)
        )
    )
    await transaction.session.execute(
        update(Invitation).where(match_any_id(Invitation.appointment_id, appointment_ids)).values(personal=True)
    )
    record_appointment_changes(transaction, appointment_ids=appointment_ids)


async def _list_unfinished_appointments(
    transaction: SyncedTransaction, *, group_id: UUID, user_ids: Collection[UUID]
) -> list[AppointmentSchema]:
    """Load only the invitations of `user_ids`. The others do not change, and a class has thousands in a term."""
    is_unfinished = Appointment.end > transaction.now
    return await list_appointments(
        transaction, Appointment.group_id == group_id, is_unfinished, only_invitee_ids=user_ids
    )


async def _save_invitee_changes(
    transaction: SyncedTransaction, *, changes: list[AppointmentChange], actor_id: UUID | None
) -> None:
    await save_changes(transaction, changes=changes, actor_id=actor_id)
    # `save_changes` announces only to the invitees that were loaded.
    record_appointment_changes(transaction, appointment_ids=[change.after.id for change in changes])


def _replace_group_invitees(appointment: AppointmentSchema, member_ids: set[UUID]) -> AppointmentChange:
    """The revision stays: an editor's copy holds the group's id and not its members, so it is still current."""
    invitations = build_invitations(
        personal_ids=appointment.personal_invitee_ids,
        group_member_ids=member_ids,
        organizer_id=appointment.organizer_id,
        existing=appointment.invitations,
    )
    return AppointmentChange(appointment, appointment.model_copy(update={"invitations": invitations}))
