from collections.abc import Sequence
from uuid import UUID

from skillyard.appointments.schemas import AppointmentSchema, ReminderPreferenceSchema
from skillyard.auth.sessions import Viewer
from skillyard.core.transaction import Transaction


async def load_appointments(
    transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer
) -> list[AppointmentSchema]:
    return []


async def load_reminder_preferences(
    transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer
) -> list[ReminderPreferenceSchema]:
    return []
