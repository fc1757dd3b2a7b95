from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from uuid import UUID

from skillyard.appointments.schemas import AppointmentSchema, AppointmentStateSchema, HistoryEntrySchema


@dataclass(frozen=True, eq=False)
class AppointmentChange:
    """One appointment before and after a write. `before` is None for a new one."""

    before: AppointmentSchema | None
    after: AppointmentSchema

    @property
    def states(self) -> list[AppointmentSchema]:
        return [self.before, self.after] if self.before else [self.after]

    @cached_property
    def added_user_ids(self) -> set[UUID]:
        return self.after.attendee_ids - self.before.attendee_ids if self.before else self.after.attendee_ids

    @cached_property
    def removed_user_ids(self) -> set[UUID]:
        return self.before.attendee_ids - self.after.attendee_ids if self.before else set()


def revise_appointment(
    before: AppointmentSchema, *, after: AppointmentSchema, actor_id: UUID | None, now: datetime
) -> AppointmentChange:
    """Make `after` the next revision of `before`, with a history entry if a field that the history shows differs."""
    old_state = AppointmentStateSchema.model_validate(before)
    new_state = AppointmentStateSchema.model_validate(after)
    entry = HistoryEntrySchema(actor_id=actor_id, changed_at=now, before=old_state, after=new_state)
    history = before.history if old_state == new_state else [*before.history, entry]
    values = {"revision": before.revision + 1, "updated_at": now, "history": history}
    return AppointmentChange(before, after.model_copy(update=values))
