from uuid import uuid4

import pytest

from tests.support.groups import build_group_post, create_group_post

MEMBER_REQUESTS = [("GET", "", None), ("GET", "/posts", None), ("POST", "/posts", build_group_post())]
EMPLOYEE_REQUESTS = [("PATCH", "", {"name": "Renamed"}), ("PATCH", "/members", {"addedIds": []})]
OWNER_REQUESTS = [("PUT", "/owner", {"ownerId": str(uuid4())}), ("DELETE", "", None)]


@pytest.mark.parametrize(("method", "path", "body"), MEMBER_REQUESTS + EMPLOYEE_REQUESTS + OWNER_REQUESTS)
async def test_an_administrator_outside_the_group_has_no_access(admin, group_id, method, path, body):
    response = await admin.client.request(method, f"/groups/{group_id}{path}", json=body)

    assert (response.status_code, response.json()["code"]) == (403, "no_access")


@pytest.mark.parametrize(("method", "path", "body"), EMPLOYEE_REQUESTS + OWNER_REQUESTS)
async def test_a_participant_cannot_manage_the_group(participant, group_id, method, path, body):
    response = await participant.client.request(method, f"/groups/{group_id}{path}", json=body)

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "path", "body"), OWNER_REQUESTS)
async def test_another_employee_lacks_the_rights_of_the_owner(editor, group_id, method, path, body):
    response = await editor.client.request(method, f"/groups/{group_id}{path}", json=body)

    assert response.status_code == 403


async def test_an_administrator_outside_the_group_cannot_delete_a_post(admin, participant, group_id):
    post = await create_group_post(participant, group_id)

    assert (await admin.client.delete(f"/groups/{group_id}/posts/{post['id']}")).status_code == 403


async def test_a_non_member_syncs_nothing_of_the_group(admin, participant, group_id):
    await create_group_post(participant, group_id)

    cache = await admin.cache.synchronize()

    assert (cache["groups"], cache["groupPosts"]) == ({}, {})


async def test_an_unknown_group_is_refused_like_a_foreign_one(participant):
    assert (await participant.client.get(f"/groups/{uuid4()}")).status_code == 403
