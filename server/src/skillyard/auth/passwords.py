import asyncio
from functools import cache

from passlib.hash import bcrypt_sha256


async def hash_password(password: str) -> str:
    return str(await asyncio.to_thread(bcrypt_sha256.hash, password))


async def verify_password(password: str, *, hashed_password: str) -> bool:
    """An empty `hashed_password` takes as long as a real one, so timing does not reveal which accounts exist."""
    matches = await asyncio.to_thread(lambda: bcrypt_sha256.verify(password, hashed_password or _get_dummy_hash()))
    return bool(matches and hashed_password)


@cache
def _get_dummy_hash() -> str:
    return str(bcrypt_sha256.hash(""))
