from uuid import UUID

from skillyard.core.transaction import Transaction
from skillyard.models.mail import QueuedMail


def queue_mail(
    transaction: Transaction, *, user_id: UUID | None, recipient: str, subject: str, body: str, is_bulk: bool = False
) -> None:
    """Send a plain-text mail if the transaction commits. Deleting the user `user_id` removes it from the queue.

    A mail with `is_bulk` waits while any other mail is due.
    """
    transaction.session.add(
        QueuedMail(
            user_id=user_id,
            recipient=recipient,
            subject=" ".join(subject.split()),  # A line break would end the header.
            body=body,
            is_bulk=is_bulk,
            next_attempt_at=transaction.now,
            created_at=transaction.now,
        )
    )
