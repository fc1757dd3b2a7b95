from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, text, update

from skillyard.appointments.feed.serialization import FeedEvent
from skillyard.core.errors import NotFoundError
from skillyard.core.transaction import Transaction
from skillyard.models.users import User, generate_calendar_token

PAST_WINDOW = timedelta(days=30)
FUTURE_WINDOW = timedelta(days=365)

SELECT_FEED_EVENTS = text("""
    SELECT
        CAST(appointments.id AS text), title, start, "end", location, online, description, cancellation_reason,
        revision, updated_at, organizer.display_name,
        coalesce(preference.reminder_minutes, appointments.reminder_minutes), status = 'cancelled', is_declined
    FROM (
        SELECT appointment_id, response = 'declined' FROM invitations WHERE user_id = :user_id
        UNION ALL SELECT id, false FROM appointments WHERE organizer_id = :user_id
    ) AS attended (appointment_id, is_declined)
    JOIN appointments ON appointments.id = attended.appointment_id
    LEFT JOIN users AS organizer ON organizer.id = organizer_id
    LEFT JOIN reminder_preferences AS preference
        ON preference.appointment_id = appointments.id AND preference.user_id = :user_id
    WHERE "end" >= :window_start AND start <= :window_end
    ORDER BY start, appointments.id
""")


async def get_token_user_id(transaction: Transaction, *, token: str) -> UUID:
    statement = select(User.id).where(User.calendar_token == token, User.is_active)
    # PostgreSQL refuses a parameter that contains U+0000.
    user_id = await transaction.session.scalar(statement) if token.isprintable() else None
    if user_id is None:
        raise NotFoundError("the calendar token is unknown")
    return user_id


async def list_feed_events(transaction: Transaction, *, user_id: UUID) -> list[FeedEvent]:
    now = transaction.now
    parameters = {"user_id": user_id, "window_start": now - PAST_WINDOW, "window_end": now + FUTURE_WINDOW}
    rows = await transaction.session.execute(SELECT_FEED_EVENTS, parameters)
    return [FeedEvent._make(row) for row in rows.all()]


async def replace_calendar_token(transaction: Transaction, *, user_id: UUID) -> str:
    token = generate_calendar_token()
    await transaction.session.execute(update(User).where(User.id == user_id).values(calendar_token=token))
    return token
