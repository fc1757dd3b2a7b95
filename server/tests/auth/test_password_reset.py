import asyncio
import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from skillyard.core.transaction import begin_read
from skillyard.models.auth import PasswordCode

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_code(anonymous_client, deliver_mail):
    async def request(user):
        await anonymous_client.post("/auth/reset", json={"email": user.email})
        return re.search(r"^\w{8}$", (await deliver_mail())[-1].body, re.MULTILINE).group()

    return request


@pytest.fixture
def confirm_code(anonymous_client):
    async def confirm(user, code, password=NEW_PASSWORD):
        body = {"email": user.email, "code": code, "password": password}
        return (await anonymous_client.post("/auth/reset/confirm", json=body)).status_code

    return confirm


@pytest.mark.parametrize("password", ["x" * 10, "ü" * 50])
async def test_code_sets_the_password(anonymous_client, participant, request_code, confirm_code, password):
    await confirm_code(participant, await request_code(participant), password)

    response = await anonymous_client.post("/auth/login", json={"email": participant.email, "password": password})

    assert response.status_code == 200


async def test_bytes_after_the_72nd_count(anonymous_client, participant, request_code, confirm_code):
    await confirm_code(participant, await request_code(participant), "x" * 100)

    response = await anonymous_client.post("/auth/login", json={"email": participant.email, "password": "x" * 99 + "y"})

    assert response.status_code == 401


async def test_code_ignores_case_and_spaces(participant, request_code, confirm_code):
    code = (await request_code(participant)).lower()

    assert await confirm_code(participant, f"{code[:4]} {code[4:]} ") == 204


async def test_reset_revokes_every_session(participant, request_code, confirm_code):
    await confirm_code(participant, await request_code(participant))

    assert (await participant.client.get("/sync")).status_code == 401


async def test_code_works_once(participant, request_code, confirm_code):
    code = await request_code(participant)
    await confirm_code(participant, code)

    assert await confirm_code(participant, code) == 422


async def test_code_expires(participant, request_code, confirm_code, clock):
    code = await request_code(participant)

    clock.advance(timedelta(minutes=30))

    assert await confirm_code(participant, code) == 422


async def test_new_code_replaces_the_previous_one(participant, request_code, confirm_code):
    previous_code = await request_code(participant)
    await request_code(participant)

    assert await confirm_code(participant, previous_code) == 422


async def test_code_of_another_user_is_refused(participant, employee, request_code, confirm_code):
    assert await confirm_code(employee, await request_code(participant)) == 422


async def test_short_password_keeps_the_code_valid(participant, request_code, confirm_code):
    code = await request_code(participant)

    assert [await confirm_code(participant, code, "short"), await confirm_code(participant, code)] == [422, 204]


async def test_code_guessing_is_throttled(participant, request_code, confirm_code):
    code = await request_code(participant)
    await asyncio.gather(*(confirm_code(participant, "00000000") for _ in range(10)))

    assert await confirm_code(participant, code) == 429


async def test_code_is_stored_as_a_hash(participant, request_code, runtime):
    code = await request_code(participant)

    async with begin_read(runtime) as transaction:
        assert code not in await transaction.session.scalar(select(PasswordCode.code_hash))


async def test_unknown_address_gets_the_same_reply_and_no_mail(anonymous_client, deliver_mail):
    response = await anonymous_client.post("/auth/reset", json={"email": "nobody@example.org"})

    assert (response.status_code, await deliver_mail()) == (204, [])
