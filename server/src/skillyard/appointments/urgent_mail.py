"""Mails the urgent notices that no phone acknowledged in time."""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select, text

from skillyard.appointments.formatting import format_period, format_place
from skillyard.appointments.notices import TITLE_PREFIXES
from skillyard.appointments.queries import list_appointments
from skillyard.appointments.schemas import AppointmentSchema
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.queries import match_any_id
from skillyard.core.runtime import Runtime
from skillyard.core.transaction import Transaction, begin_read
from skillyard.mail.queue import queue_mail
from skillyard.models.appointments import Appointment
from skillyard.models.notifications import Notification, NotificationKind

FOOTER = (
    "You get this e-mail because Skillyard could not reach your phone. "
    "You can switch these e-mails off in the app under Profile, Notifications."
)

SELECT_DUE_NOTICE = select(Notification.id).where(Notification.mail_due_at <= bindparam("now")).limit(1)

# A user's later notices about the same appointment are claimed with the due one, so that one mail covers them all.
CLAIM_NOTICES = text("""
    WITH claimed AS (
        UPDATE notifications SET mail_due_at = NULL
        WHERE mail_due_at IS NOT NULL
            AND (user_id, subject_id) IN (SELECT user_id, subject_id FROM notifications WHERE mail_due_at <= :now)
        RETURNING user_id, subject_id, kind, title, body, created_at
    )
    SELECT user_id, subject_id, kind, title, body, users.email
    FROM claimed JOIN users ON users.id = claimed.user_id LEFT JOIN notification_settings USING (user_id)
    WHERE users.is_active AND coalesce(email_enabled AND kind <> ALL(disabled_kinds), true)
    ORDER BY claimed.created_at
""")


class ClaimedNotice(NamedTuple):
    user_id: UUID
    appointment_id: UUID
    kind: str
    title: str
    body: str
    email: str


async def queue_urgent_mail(runtime: Runtime) -> None:
    async with begin_read(runtime) as check:
        if await check.session.scalar(SELECT_DUE_NOTICE, {"now": check.now}) is None:
            return

    async with begin_synced_write(runtime) as transaction:
        grouped: dict[tuple[UUID, UUID], list[ClaimedNotice]] = defaultdict(list)
        for row in await transaction.session.execute(CLAIM_NOTICES, {"now": transaction.now}):
            notice = ClaimedNotice(*row)
            grouped[notice.appointment_id, notice.user_id].append(notice)

        appointments = await list_appointments(transaction, match_any_id(Appointment.id, {key[0] for key in grouped}))
        appointments_by_id = {appointment.id: appointment for appointment in appointments}
        for (appointment_id, _), notices in grouped.items():
            _queue_notice_mail(transaction, appointment=appointments_by_id[appointment_id], notices=notices)


def _queue_notice_mail(
    transaction: Transaction, *, appointment: AppointmentSchema, notices: list[ClaimedNotice]
) -> None:
    # A notice about a series can also concern the occurrences after the one it names.
    if appointment.end <= transaction.now and appointment.series is None:
        return
    latest = notices[-1]
    if latest.user_id in appointment.invitee_ids:
        subject = f"{TITLE_PREFIXES[_get_current_kind(appointment, notices)]}: {appointment.title}"
        details = _format_details(appointment, notices, transaction.runtime.settings.time_zone)
    elif removals := [notice for notice in notices if notice.kind == NotificationKind.REMOVED]:
        subject, details = removals[-1].title, removals[-1].body
    else:
        return
    body = f"{subject}\n\n{details}\n\n{FOOTER}\n"
    queue_mail(transaction, user_id=latest.user_id, recipient=latest.email, subject=subject, body=body)


def _get_current_kind(appointment: AppointmentSchema, notices: list[ClaimedNotice]) -> NotificationKind:
    if appointment.cancelled:
        return NotificationKind.CANCELLED
    is_new_to_user = any(notice.kind == NotificationKind.INVITATION for notice in notices)
    return NotificationKind.INVITATION if is_new_to_user else NotificationKind.CHANGED


def _format_details(appointment: AppointmentSchema, notices: list[ClaimedNotice], time_zone: ZoneInfo) -> str:
    """The latest state, then the missed changes, without which the reader cannot tell which date no longer applies."""
    lines = {
        "When": format_period(appointment, time_zone),
        "Where": format_place(location=appointment.location, online=appointment.online),
        "Reason": appointment.cancellation_reason,
        "Repeats": "Open Skillyard to check the other dates." if appointment.series else None,
    }
    change_lines = [f"Change: {notice.body}" for notice in notices if notice.kind == NotificationKind.CHANGED]
    return "\n".join([*(f"{label}: {value}" for label, value in lines.items() if value), *change_lines])
