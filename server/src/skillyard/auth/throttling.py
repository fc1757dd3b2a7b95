"""Throttles guessing for each account. A busy address only lowers that limit, so it locks out no other account."""

from datetime import timedelta
from typing import Literal

from sqlalchemy import delete, func, select

from skillyard.core.errors import TooManyRequestsError
from skillyard.core.runtime import Runtime
from skillyard.core.signing import compute_keyed_hash
from skillyard.core.transaction import Transaction, begin_write
from skillyard.models.auth import CredentialAttempt

AttemptPurpose = Literal["password", "code_request", "code"]

ATTEMPT_WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_FROM_ONE_ADDRESS = 10
MAX_ATTEMPTS_FROM_BUSY_ADDRESS = 3
MAX_ATTEMPTS_FROM_ALL_ADDRESSES = 50
BUSY_ADDRESS_ATTEMPT_COUNT = 300


async def register_attempt(runtime: Runtime, *, purpose: AttemptPurpose, email: str, address: str) -> None:
    """Count an attempt in its own transaction before it is checked, so that parallel attempts cannot pass the limit."""
    account_hash = compute_keyed_hash(runtime.settings, purpose=purpose, value=email)
    address_hash = compute_keyed_hash(runtime.settings, purpose="address", value=address)
    same_account = CredentialAttempt.account_hash == account_hash
    same_address = CredentialAttempt.address_hash == address_hash

    async with begin_write(runtime) as transaction:
        await transaction.session.execute(select(func.pg_advisory_xact_lock(0, func.hashtext(account_hash))))
        counts = await transaction.session.execute(
            select(
                func.count().filter(same_account),
                func.count().filter(same_address),
                func.count().filter(same_account, same_address),
            ).where(same_account | same_address, CredentialAttempt.created_at > transaction.now - ATTEMPT_WINDOW)
        )
        account_count, address_count, pair_count = counts.one()
        is_busy = address_count >= BUSY_ADDRESS_ATTEMPT_COUNT
        pair_limit = MAX_ATTEMPTS_FROM_BUSY_ADDRESS if is_busy else MAX_ATTEMPTS_FROM_ONE_ADDRESS
        if pair_count >= pair_limit or account_count >= MAX_ATTEMPTS_FROM_ALL_ADDRESSES:
            raise TooManyRequestsError(f"too many {purpose} attempts within {ATTEMPT_WINDOW}", code="too_many_attempts")
        transaction.session.add(
            CredentialAttempt(account_hash=account_hash, address_hash=address_hash, created_at=transaction.now)
        )


async def clear_attempts(transaction: Transaction, *, purpose: AttemptPurpose, email: str) -> None:
    account_hash = compute_keyed_hash(transaction.runtime.settings, purpose=purpose, value=email)
    await transaction.session.execute(delete(CredentialAttempt).where(CredentialAttempt.account_hash == account_hash))
