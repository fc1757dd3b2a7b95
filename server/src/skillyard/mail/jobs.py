from datetime import timedelta

import structlog
from sqlalchemy import delete, select

from skillyard.core.runtime import Job, Runtime
from skillyard.core.transaction import begin_write
from skillyard.models.mail import QueuedMail

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DOUBLINGS = 6
MAIL_RETENTION = timedelta(days=7)

logger = structlog.get_logger()


async def send_queued_mail(runtime: Runtime) -> None:
    while await _send_next_mail(runtime):
        pass


async def _send_next_mail(runtime: Runtime) -> bool:
    """Send the mail that has been due longest, bulk mail last, and return whether one was sent."""
    async with begin_write(runtime) as transaction:
        mail = await transaction.session.scalar(
            select(QueuedMail)
            .where(QueuedMail.next_attempt_at <= transaction.now)
            .order_by(QueuedMail.is_bulk, QueuedMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is None:
            return False
        try:
            await runtime.gateways.mail_sender.send_mail(recipient=mail.recipient, subject=mail.subject, body=mail.body)
        except Exception as error:
            # The error's text can hold the recipient's address.
            logger.warning("mail_not_sent", mail_id=str(mail.id), error_type=type(error).__name__)
            delay = FIRST_RETRY_DELAY * 2 ** min(mail.attempt_count, MAX_RETRY_DOUBLINGS)
            mail.next_attempt_at = transaction.now + delay
            mail.attempt_count += 1
            return False
        await transaction.session.delete(mail)
        return True


async def delete_expired_mail(runtime: Runtime) -> None:
    async with begin_write(runtime) as transaction:
        await transaction.session.execute(
            delete(QueuedMail).where(QueuedMail.created_at < transaction.now - MAIL_RETENTION)
        )


JOBS = [Job(send_queued_mail, timedelta(seconds=1)), Job(delete_expired_mail, timedelta(hours=1))]
