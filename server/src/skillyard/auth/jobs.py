from datetime import timedelta

from sqlalchemy import delete

from skillyard.auth.throttling import ATTEMPT_WINDOW
from skillyard.core.runtime import Job, Runtime
from skillyard.core.transaction import begin_write
from skillyard.models.auth import CredentialAttempt, PasswordCode, UserSession


async def delete_expired_credentials(runtime: Runtime) -> None:
    async with begin_write(runtime) as transaction:
        session, now = transaction.session, transaction.now
        await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
        await session.execute(delete(PasswordCode).where(PasswordCode.expires_at <= now))
        await session.execute(delete(CredentialAttempt).where(CredentialAttempt.created_at <= now - ATTEMPT_WINDOW))


JOBS = [Job(delete_expired_credentials, timedelta(minutes=15))]
