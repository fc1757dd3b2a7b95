import asyncio
from datetime import timedelta

from skillyard.auth.throttling import BUSY_ADDRESS_ATTEMPT_COUNT, register_attempt


async def sign_in(client, user, password=None):
    response = await client.post("/auth/login", json={"email": user.email, "password": password or user.password})
    return response.status_code


async def guess_passwords(client, user, *, count):
    return [await sign_in(client, user, "wrong password") for _ in range(count)]


async def make_address_busy(runtime):
    for index in range(BUSY_ADDRESS_ATTEMPT_COUNT):
        await register_attempt(runtime, purpose="password", email=f"{index}@example.org", address="127.0.0.1")


async def test_eleventh_attempt_is_refused(anonymous_client, participant):
    await guess_passwords(anonymous_client, participant, count=10)

    assert await sign_in(anonymous_client, participant) == 429


async def test_parallel_guesses_do_not_pass_the_limit(anonymous_client, participant):
    statuses = await asyncio.gather(*(sign_in(anonymous_client, participant, "wrong password") for _ in range(30)))

    assert statuses.count(401) == 10


async def test_limit_ends_after_fifteen_minutes(anonymous_client, participant, clock):
    await guess_passwords(anonymous_client, participant, count=10)

    clock.advance(timedelta(minutes=15))

    assert await sign_in(anonymous_client, participant) == 200


async def test_sign_in_resets_the_count(anonymous_client, participant):
    await guess_passwords(anonymous_client, participant, count=9)
    await sign_in(anonymous_client, participant)

    assert await guess_passwords(anonymous_client, participant, count=2) == [401, 401]


async def test_guesses_from_one_address_do_not_lock_out_another(create_client, participant):
    await guess_passwords(create_client(address="127.0.0.2"), participant, count=60)

    assert await sign_in(create_client(), participant) == 200


async def test_guesses_from_many_addresses_are_limited(create_client, participant):
    for index in range(2, 7):
        await guess_passwords(create_client(address=f"127.0.0.{index}"), participant, count=10)

    assert await sign_in(create_client(), participant) == 429


async def test_busy_address_does_not_lock_out_a_user(anonymous_client, participant, runtime):
    await make_address_busy(runtime)

    assert await sign_in(anonymous_client, participant) == 200


async def test_busy_address_gets_three_guesses_for_an_account(anonymous_client, participant, runtime):
    await make_address_busy(runtime)

    assert await guess_passwords(anonymous_client, participant, count=4) == [401, 401, 401, 429]
