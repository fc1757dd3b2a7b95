from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import insert

from skillyard.core.transaction import Transaction
from skillyard.models.mail import QueuedMail


class NewMail(NamedTuple):
    user_id: UUID | None
    recipient: str
    subject: str
    body: str


def queue_mail(transaction: Transaction, *, user_id: UUID | None, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text mail if the transaction commits. Deleting the user `user_id` removes it from the queue."""
    transaction.session.add(QueuedMail(**_build_row(transaction, NewMail(user_id, recipient, subject, body))))


async def queue_mails(transaction: Transaction, *, mails: Sequence[NewMail], is_bulk: bool) -> None:
    """Like `queue_mail`, in one statement. With `is_bulk`, `mails` wait while any other mail is due."""
    if mails:
        rows = [_build_row(transaction, mail) | {"is_bulk": is_bulk} for mail in mails]
        await transaction.session.execute(insert(QueuedMail), rows)


def _build_row(transaction: Transaction, mail: NewMail) -> dict[str, object]:
    return {
        "user_id": mail.user_id,
        "recipient": mail.recipient,
        "subject": " ".join(mail.subject.split()),  # A line break would end the header.
        "body": mail.body,
        "next_attempt_at": transaction.now,
        "created_at": transaction.now,
    }
