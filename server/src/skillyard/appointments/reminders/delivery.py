"""Delivers due reminders in three steps: claim and store, push, delete.

A process that dies after the first step leaves its claim to expire. The process that takes it over stores nothing,
because the notification keys exist, and pushes the stored notifications again.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, or_, select, text, tuple_, update

from skillyard.appointments.formatting import format_day_and_time, format_place, join_parts
from skillyard.change_log.transaction import SyncedTransaction, begin_synced_write
from skillyard.core.runtime import Runtime
from skillyard.core.transaction import Transaction, begin_read
from skillyard.models.appointments import PendingReminder
from skillyard.models.notifications import NotificationKind
from skillyard.notifications.creation import NewNotification, create_notifications, repeat_pushes

BATCH_SIZE = 20  # Small enough to be pushed well within CLAIM_TIMEOUT.
CLAIM_TIMEOUT = timedelta(seconds=1)
MAX_DELAY_AFTER_START = timedelta(minutes=5)

IS_CLAIMABLE = (PendingReminder.due_at <= bindparam("now")) & or_(
    PendingReminder.claimed_until.is_(None), PendingReminder.claimed_until <= bindparam("now")
)
SELECT_FIRST_DUE_TIME = select(PendingReminder.due_at).where(IS_CLAIMABLE).order_by(PendingReminder.due_at).limit(1)
SELECT_CLAIMABLE = (
    select(PendingReminder.appointment_id, PendingReminder.reminder_minutes, PendingReminder.claimed_until)
    .where(IS_CLAIMABLE)
    .order_by(PendingReminder.due_at)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
)

SELECT_RECIPIENTS = text("""
    SELECT attendee.user_id, appointments.id, title, start, location, online, claim.minutes
    FROM unnest(CAST(:appointment_ids AS uuid[]), CAST(:offsets AS integer[])) AS claim (appointment_id, minutes)
    JOIN appointments ON appointments.id = claim.appointment_id
    CROSS JOIN LATERAL (
        SELECT organizer_id
        UNION ALL SELECT user_id FROM invitations WHERE appointment_id = appointments.id AND response <> 'declined'
    ) AS attendee (user_id)
    JOIN users ON users.id = attendee.user_id AND users.is_active
    LEFT JOIN reminder_preferences AS preference
        ON preference.appointment_id = appointments.id AND preference.user_id = attendee.user_id
    WHERE coalesce(preference.reminder_minutes, appointments.reminder_minutes) = claim.minutes
        AND status <> 'cancelled' AND start >= :earliest_start
""")


class Claim(NamedTuple):
    appointment_id: UUID
    reminder_minutes: int
    previously_claimed_until: datetime | None


def build_reminder_key(*, appointment_id: UUID, start: datetime, reminder_minutes: int) -> str:
    """Phones give their local trigger the same id, so that the user sees one of the two."""
    return f"reminder:{appointment_id}:{int(start.timestamp())}:{reminder_minutes}"


async def send_due_reminders(runtime: Runtime) -> None:
    has_work = await _has_claimable_reminder(runtime)
    claims: list[Claim] = []
    while has_work:
        async with begin_synced_write(runtime) as transaction:
            await _delete_pushed_reminders(transaction, claims)
            claims = await store_due_reminders(transaction)
        has_work = bool(claims)


async def store_due_reminders(transaction: SyncedTransaction) -> list[Claim]:
    claims = [Claim(*row) for row in await transaction.session.execute(SELECT_CLAIMABLE, {"now": transaction.now})]
    if not claims:
        return []
    await transaction.session.execute(
        update(PendingReminder).where(_match_claims(claims)).values(claimed_until=transaction.now + CLAIM_TIMEOUT)
    )
    notifications = await _build_notifications(transaction, claims)
    if abandoned_ids := {claim.appointment_id for claim in claims if claim.previously_claimed_until}:
        await repeat_pushes(transaction, ids=[item.id for item in notifications if item.subject_id in abandoned_ids])
    await create_notifications(transaction, notifications=notifications)
    return claims


async def _has_claimable_reminder(runtime: Runtime) -> bool:
    async with begin_read(runtime) as transaction:
        return await transaction.session.scalar(SELECT_FIRST_DUE_TIME, {"now": transaction.now}) is not None


async def _delete_pushed_reminders(transaction: Transaction, claims: Sequence[Claim]) -> None:
    if claims:
        # A reminder that was re-armed meanwhile has no claim.
        is_claimed = PendingReminder.claimed_until.is_not(None)
        await transaction.session.execute(delete(PendingReminder).where(_match_claims(claims), is_claimed))


def _match_claims(claims: Sequence[Claim]) -> ColumnElement[bool]:
    keys = [(claim.appointment_id, claim.reminder_minutes) for claim in claims]
    return tuple_(PendingReminder.appointment_id, PendingReminder.reminder_minutes).in_(keys)


async def _build_notifications(transaction: Transaction, claims: Sequence[Claim]) -> list[NewNotification]:
    parameters = {
        "appointment_ids": [claim.appointment_id for claim in claims],
        "offsets": [claim.reminder_minutes for claim in claims],
        "earliest_start": transaction.now - MAX_DELAY_AFTER_START,
    }
    time_zone = transaction.runtime.settings.time_zone
    return [
        NewNotification(
            user_id=row.user_id,
            key=build_reminder_key(appointment_id=row.id, start=row.start, reminder_minutes=row.minutes),
            kind=NotificationKind.REMINDER,
            title=f"Reminder: {row.title}",
            body=join_parts(
                format_day_and_time(row.start, time_zone), format_place(location=row.location, online=row.online)
            ),
            link=f"appointments/{row.id}",
            subject_id=row.id,
        )
        for row in await transaction.session.execute(SELECT_RECIPIENTS, parameters)
    ]
