import asyncio
from uuid import uuid4

import pytest

from tests.support.administration import get_person, invite_user, request_deletion, update_user

VALID_USER = {"displayName": "Nora Weber", "email": "nora@example.org"}


@pytest.mark.parametrize("role", ["participant", "employee", "editor"])
@pytest.mark.parametrize(
    ("method", "path", "arguments"),
    [
        ("GET", "/users", {}),
        ("POST", "/users", {"json": VALID_USER}),
        ("PATCH", "/users/{id}", {"json": {"role": "admin"}}),
        ("POST", "/users/{id}/invitation", {}),
        ("POST", "/users/import", {"files": {"file": b"name,email\nNora,nora@example.org"}}),
    ],
)
async def test_other_roles_have_no_access(create_user, role, method, path, arguments):
    user = await create_user(role)

    response = await user.client.request(method, path.format(id=user.id), **arguments)

    assert response.status_code == 403


async def test_list_shows_status_and_no_secret(admin):
    user = await invite_user(admin)

    users = (await admin.client.get("/users")).json()

    assert next(item for item in users if item["id"] == user["id"]) == {
        "id": user["id"],
        "displayName": "Nora Weber",
        "email": "nora.weber@example.org",
        "role": "participant",
        "active": True,
        "hasPassword": False,
        "createdAt": "2027-01-11T08:00:00Z",
    }


async def test_name_and_address_are_normalized(admin):
    user = await invite_user(admin, name="  Zoe\u0308 \n Weber ", email=" Zoe@Example.org ")

    assert (user["displayName"], user["email"]) == ("Zoë Weber", "zoe@example.org")


@pytest.mark.parametrize(
    "fields", [{"displayName": " "}, {"displayName": "x" * 101}, {"email": "nora"}, {"password": "chosen-by-admin"}]
)
async def test_invalid_user_is_refused(admin, fields):
    assert (await admin.client.post("/users", json=VALID_USER | fields)).status_code == 422


async def test_creating_with_a_taken_address_is_refused(admin, participant):
    response = await admin.client.post("/users", json=VALID_USER | {"email": participant.email.upper()})

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_changing_to_a_taken_address_changes_nothing(admin, participant, employee):
    response = await update_user(admin, participant.id, displayName="Other", email=employee.email)

    assert response.json()["code"] == "email_taken"
    assert (await get_person(admin, participant.id))["displayName"] == "Amira Yilmaz"


async def test_unknown_user_is_not_found(admin):
    assert (await update_user(admin, uuid4(), active=False)).status_code == 404


async def test_new_name_reaches_other_phones(admin, participant, employee):
    await employee.cache.synchronize()

    await update_user(admin, participant.id, displayName="Amira Lang")

    assert (await get_person(employee, participant.id))["displayName"] == "Amira Lang"


async def test_promotion_applies_to_the_running_session(admin, employee, participant):
    request = await request_deletion(participant)
    await employee.cache.synchronize()

    await update_user(admin, employee.id, role="admin")

    assert (await employee.client.get("/users")).status_code == 200
    assert [item["id"] for item in await employee.list_synced("deletionRequests")] == [request["id"]]


async def test_demotion_applies_to_the_running_session(admin, create_user, participant):
    other_admin = await create_user("admin")
    await request_deletion(participant)
    await other_admin.cache.synchronize()

    await update_user(admin, other_admin.id, role="employee")

    assert (await other_admin.client.get("/users")).status_code == 403
    assert await other_admin.list_synced("deletionRequests") == []


@pytest.mark.parametrize("changes", [{"role": "employee"}, {"active": False}, {"role": "editor", "active": False}])
async def test_last_active_administrator_is_kept(admin, create_user, changes):
    deactivated_admin = await create_user("admin")
    await update_user(admin, deactivated_admin.id, active=False)

    response = await update_user(admin, admin.id, **changes)

    assert (response.status_code, response.json()["code"]) == (409, "last_administrator")


async def test_two_administrators_cannot_demote_each_other_at_once(admin, create_user):
    other_admin = await create_user("admin")

    responses = await asyncio.gather(
        update_user(admin, other_admin.id, role="employee"), update_user(other_admin, admin.id, role="employee")
    )

    assert sorted(response.status_code for response in responses) == [200, 403]


async def test_previous_address_is_told_of_a_new_one(admin, participant, deliver_mail):
    await update_user(admin, participant.id, email="amira.new@example.org")

    [mail] = await deliver_mail()
    assert mail.recipient == participant.email
    assert "amira.new@example.org" in mail.body
