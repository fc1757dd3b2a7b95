import pytest
from sqlalchemy import update

from skillyard.core.transaction import begin_write
from skillyard.models.users import User


async def sign_in(client, email, password):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def update_user(runtime, user, **values):
    async with begin_write(runtime) as transaction:
        await transaction.session.execute(update(User).where(User.id == user.user.id).values(**values))


async def test_sign_in_returns_the_user(anonymous_client, participant):
    response = await sign_in(anonymous_client, participant.email, participant.password)

    assert response.json()["user"] == {
        "id": participant.id,
        "email": participant.email,
        "displayName": "Amira Yilmaz",
        "role": "participant",
        "active": True,
        "createdAt": "2027-01-11T08:00:00Z",
    }


async def test_token_authenticates_requests(anonymous_client, create_client, participant):
    token = (await sign_in(anonymous_client, participant.email, participant.password)).json()["token"]

    assert (await create_client(token).get("/sync")).status_code == 200


async def test_email_ignores_case_and_surrounding_spaces(anonymous_client, participant):
    response = await sign_in(anonymous_client, f" {participant.email.upper()} ", participant.password)

    assert response.status_code == 200


async def test_wrong_password_is_refused(anonymous_client, participant):
    response = await sign_in(anonymous_client, participant.email, "wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


@pytest.mark.parametrize("email", ["nobody@example.org", "not an address"])
async def test_unknown_email_gets_the_reply_of_a_wrong_password(anonymous_client, participant, email):
    expected = await sign_in(anonymous_client, participant.email, "wrong password")

    response = await sign_in(anonymous_client, email, participant.password)

    assert (response.status_code, response.json()) == (expected.status_code, expected.json())


async def test_deactivated_user_gets_the_reply_of_a_wrong_password(anonymous_client, participant, runtime):
    expected = await sign_in(anonymous_client, participant.email, "wrong password")
    await update_user(runtime, participant, is_active=False)

    response = await sign_in(anonymous_client, participant.email, participant.password)

    assert (response.status_code, response.json()) == (expected.status_code, expected.json())


async def test_user_without_a_password_cannot_sign_in_with_an_empty_one(anonymous_client, participant, runtime):
    await update_user(runtime, participant, hashed_password="")

    assert (await sign_in(anonymous_client, participant.email, "")).status_code == 401


async def test_deactivated_user_is_refused_at_the_next_sync(participant, runtime):
    await update_user(runtime, participant, is_active=False)

    assert (await participant.client.get("/sync")).status_code == 401
