from uuid import uuid4

import pytest

from skillyard.threads.history import HISTORY_PAGE_SIZE
from tests.support.groups import build_group_post, create_group, create_group_post, get_group
from tests.support.images import count_image_files, create_image


async def delete_post(actor, post):
    return await actor.client.delete(f"/groups/{post['groupId']}/posts/{post['id']}")


async def list_synced_texts(user):
    return [post["text"] for post in await user.list_synced("groupPosts")]


async def test_a_post_reaches_the_members(participant, classmate, group_id):
    post = await create_group_post(participant, group_id, "Can we use a calculator?")

    assert await classmate.list_synced("groupPosts") == [post]


async def test_a_post_is_announced_on_open_sockets(participant, classmate, group_id, connect_socket):
    socket = await connect_socket(classmate.token)

    await create_group_post(participant, group_id)

    assert await socket.receive_event("sync:available") == {}


async def test_members_can_load_the_image_of_a_post(runtime, participant, classmate, group_id):
    await create_group_post(participant, group_id, "", image_ids=[await create_image(runtime, owner=participant.user)])

    [post] = await classmate.list_synced("groupPosts")

    assert (await classmate.client.get(post["images"][0]["url"])).status_code == 200


async def test_the_upload_of_another_user_is_refused(runtime, participant, outsider, group_id):
    body = build_group_post(image_ids=[await create_image(runtime, owner=outsider.user)])

    response = await participant.client.post(f"/groups/{group_id}/posts", json=body)

    assert response.json()["code"] == "unknown_image"
    assert await list_synced_texts(participant) == []


@pytest.mark.parametrize(("text", "expected_status"), [(" ", 422), ("x" * 4000, 201), ("x" * 4001, 422)])
async def test_a_text_has_1_to_4000_characters(participant, group_id, text, expected_status):
    response = await participant.client.post(f"/groups/{group_id}/posts", json=build_group_post(text))

    assert response.status_code == expected_status


async def test_a_retry_returns_the_stored_post(participant, group_id):
    body = build_group_post()

    first = await participant.client.post(f"/groups/{group_id}/posts", json=body)
    second = await participant.client.post(f"/groups/{group_id}/posts", json=body)

    assert await participant.list_synced("groupPosts") == [first.json()] == [second.json()]


async def test_the_id_of_a_foreign_post_is_refused(employee, participant, group_id):
    foreign_post = await create_group_post(employee, await create_group(employee))

    response = await participant.client.post(f"/groups/{group_id}/posts", json={"id": foreign_post["id"], "text": "x"})

    assert (response.status_code, response.json()["code"]) == (409, "id_taken")


async def test_the_author_deletes_a_post(participant, classmate, group_id):
    post = await create_group_post(participant, group_id)
    await classmate.cache.synchronize()

    await delete_post(participant, post)

    assert await classmate.list_synced("groupPosts") == [{**post, "text": "", "deleted": True}]


async def test_an_employee_of_the_group_deletes_any_post(editor, participant, group_id):
    post = await create_group_post(participant, group_id)

    await delete_post(editor, post)

    assert await list_synced_texts(participant) == [""]


async def test_a_participant_cannot_delete_the_post_of_another_member(participant, classmate, group_id):
    post = await create_group_post(participant, group_id)

    assert (await delete_post(classmate, post)).status_code == 403


async def test_a_post_cannot_be_deleted_through_another_group(admin, participant, group_id):
    post = await create_group_post(participant, group_id)

    response = await delete_post(admin, {**post, "groupId": await create_group(admin)})

    assert response.status_code == 404


async def test_an_unknown_post_is_not_found(participant, group_id):
    assert (await delete_post(participant, {"groupId": group_id, "id": uuid4()})).status_code == 404


async def test_deleting_a_post_removes_its_image_files(runtime, participant, group_id):
    image_id = await create_image(runtime, owner=participant.user)

    await delete_post(participant, await create_group_post(participant, group_id, image_ids=[image_id]))

    assert count_image_files(runtime, image_id) == 0


async def test_a_late_retry_does_not_restore_a_deleted_post(participant, group_id):
    post = await create_group_post(participant, group_id, "Wrong group")
    await delete_post(participant, post)

    await participant.client.post(f"/groups/{group_id}/posts", json={"id": post["id"], "text": "Wrong group"})

    assert await list_synced_texts(participant) == [""]


async def test_history_pages_reach_the_first_post(participant, group_id):
    posts = [await create_group_post(participant, group_id, str(index)) for index in range(HISTORY_PAGE_SIZE + 2)]
    path = f"/groups/{group_id}/posts"

    latest_page = (await participant.client.get(path)).json()
    older_page = (await participant.client.get(path, params={"before": latest_page[0]["sequence"]})).json()

    assert (older_page, latest_page) == (posts[:2], posts[2:])


async def test_first_sequence_skips_deleted_posts(participant, group_id):
    first_post = await create_group_post(participant, group_id)
    second_post = await create_group_post(participant, group_id)

    await delete_post(participant, first_post)

    assert (await get_group(participant, group_id))["firstSequence"] == second_post["sequence"]
