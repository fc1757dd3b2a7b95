from uuid import uuid4

import pytest

from tests.support.appointments import create_appointment, list_appointments
from tests.support.groups import create_group, create_group_post, get_group
from tests.support.images import count_image_files, create_image


async def transfer_group(actor, group_id, *, new_owner):
    return await actor.client.put(f"/groups/{group_id}/owner", json={"ownerId": new_owner.id})


async def test_the_creator_becomes_owner_and_member(employee, participant):
    response = await employee.client.post("/groups", json={"name": " Welding 27 ", "memberIds": [participant.id]})

    group = response.json()
    assert (response.status_code, group["name"], group["ownerId"]) == (201, "Welding 27", employee.id)
    assert group["memberIds"] == sorted([employee.id, participant.id])


async def test_members_receive_the_group_by_sync(participant, group_id):
    assert await participant.list_synced("groups") == [await get_group(participant, group_id)]


async def test_a_participant_cannot_create_a_group(participant):
    response = await participant.client.post("/groups", json={"name": "Welding 27", "memberIds": []})

    assert response.status_code == 403


@pytest.mark.parametrize("name", ["", "   ", "x" * 61])
async def test_a_name_has_1_to_60_characters(employee, name):
    response = await employee.client.post("/groups", json={"name": name, "memberIds": []})

    assert response.status_code == 422


async def test_an_unknown_member_prevents_the_creation(employee):
    response = await employee.client.post("/groups", json={"name": "Welding 27", "memberIds": [str(uuid4())]})

    assert response.json()["code"] == "unknown_user"
    assert await employee.list_synced("groups") == []


async def test_a_retried_creation_stores_one_group(employee):
    group_id = str(uuid4())

    await create_group(employee, id=group_id)
    await create_group(employee, id=group_id)

    assert [group["id"] for group in await employee.list_synced("groups")] == [group_id]


async def test_the_id_of_another_group_is_refused(admin, group_id):
    response = await admin.client.post("/groups", json={"id": group_id, "name": "Welding 27"})

    assert (response.status_code, response.json()["code"]) == (409, "id_taken")


async def test_the_id_of_another_kind_of_scope_is_refused(employee, participant):
    response = await employee.client.post("/groups", json={"id": participant.id, "name": "Welding 27"})

    assert (response.status_code, response.json()["code"]) == (409, "id_taken")


async def test_a_rename_reaches_the_members(editor, participant, group_id):
    await participant.list_synced("groups")

    await editor.client.patch(f"/groups/{group_id}", json={"name": "Electronics 27"})

    assert [group["name"] for group in await participant.list_synced("groups")] == ["Electronics 27"]


async def test_a_rename_reaches_the_appointments(employee, participant, group_id):
    await create_appointment(employee, groupId=group_id)
    await list_appointments(participant)

    await employee.client.patch(f"/groups/{group_id}", json={"name": "Electronics 27"})

    assert [item["groupName"] for item in await list_appointments(participant)] == ["Electronics 27"]


@pytest.mark.parametrize(
    ("changes", "expected"),
    [({"name": "Welding"}, "Second year"), ({"description": " "}, None), ({"description": "Third"}, "Third")],
)
async def test_the_description_changes_only_when_it_is_sent(employee, changes, expected):
    group_id = await create_group(employee, description="Second year")

    response = await employee.client.patch(f"/groups/{group_id}", json=changes)

    assert response.json()["description"] == expected


async def test_the_owner_hands_the_group_to_an_employee(employee, editor, participant, group_id):
    await participant.list_synced("groups")

    await transfer_group(employee, group_id, new_owner=editor)

    assert [group["ownerId"] for group in await participant.list_synced("groups")] == [editor.id]


async def test_a_participant_cannot_become_owner(employee, participant, group_id):
    response = await transfer_group(employee, group_id, new_owner=participant)

    assert response.json()["code"] == "invalid_group_owner"


async def test_a_non_member_cannot_become_owner(employee, admin, group_id):
    response = await transfer_group(employee, group_id, new_owner=admin)

    assert response.json()["code"] == "invalid_group_owner"


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "participant"}])
async def test_an_employee_takes_over_from_an_owner_who_cannot_manage(admin, employee, editor, group_id, changes):
    (await admin.client.patch(f"/users/{employee.id}", json=changes)).raise_for_status()

    await transfer_group(editor, group_id, new_owner=editor)

    assert (await get_group(editor, group_id))["ownerId"] == editor.id


async def test_deletion_purges_the_phones(employee, participant, group_id):
    await create_group_post(employee, group_id)
    await participant.client.patch(f"/read-markers/{group_id}", json={"muted": True})
    await participant.cache.synchronize()

    await employee.client.delete(f"/groups/{group_id}")

    cache = await participant.cache.synchronize()
    assert (cache["groups"], cache["groupPosts"], cache["readMarkers"]) == ({}, {}, {})


async def test_deletion_removes_the_image_files(runtime, employee, participant, group_id):
    image_id = await create_image(runtime, owner=participant.user)
    await create_group_post(participant, group_id, image_ids=[image_id])

    await employee.client.delete(f"/groups/{group_id}")

    assert count_image_files(runtime, image_id) == 0


async def test_deletion_keeps_the_appointments(employee, participant, group_id):
    appointment = await create_appointment(employee, groupId=group_id)

    await employee.client.delete(f"/groups/{group_id}")

    assert [(item["id"], item["groupId"]) for item in await list_appointments(participant)] == [
        (appointment["id"], None)
    ]
