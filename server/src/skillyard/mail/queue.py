from uuid import UUID

from skillyard.core.transaction import Transaction
from skillyard.models.mail import QueuedMail


def queue_mail(transaction: Transaction, *, user_id: UUID | None, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text mail if the transaction commits. Deleting the user `user_id` removes it from the queue."""
    transaction.session.add(
        QueuedMail(
            user_id=user_id,
            recipient=recipient,
            subject=" ".join(subject.split()),  # A line break would end the header.
            body=body,
            next_attempt_at=transaction.now,
            created_at=transaction.now,
        )
    )
