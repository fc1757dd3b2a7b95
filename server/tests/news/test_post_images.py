import pytest
from sqlalchemy import delete

from skillyard.change_log.transaction import begin_synced_write
from skillyard.models.users import User
from skillyard.news.erasure import erase_user_drafts
from tests.support.images import count_image_files, create_image
from tests.support.news import request_save, save_post


@pytest.fixture
async def image_id(runtime, editor):
    return await create_image(runtime, owner=editor)


async def erase_user(runtime, user):
    async with begin_synced_write(runtime) as transaction:
        await erase_user_drafts(transaction, user_id=user.id)
        await transaction.session.execute(delete(User).where(User.id == user.id))


async def test_unpublishing_ends_access_to_the_images(editor, participant, anonymous_client, image_id):
    post = await save_post(editor, imageIds=[str(image_id)])
    url = (await participant.list_synced("posts"))[0]["images"][0]["url"]
    assert (await anonymous_client.get(url)).status_code == 200

    draft = await save_post(editor, post_id=post["id"], imageIds=[str(image_id)], published=False)

    assert (await anonymous_client.get(url)).status_code == 404
    assert (await anonymous_client.get(draft["images"][0]["url"])).status_code == 200


async def test_another_editor_keeps_the_images_of_a_post(editor, create_user, image_id):
    post = await save_post(editor, imageIds=[str(image_id)])

    edited = await save_post(await create_user("editor"), post_id=post["id"], title="Edited", imageIds=[str(image_id)])

    assert edited["imageIds"] == [str(image_id)]


async def test_another_users_image_cannot_be_attached(create_user, image_id):
    response = await request_save(await create_user("editor"), imageIds=[str(image_id)])

    assert (response.status_code, response.json()["code"]) == (422, "unknown_image")


async def test_removing_an_image_deletes_its_files(runtime, editor, image_id):
    post = await save_post(editor, imageIds=[str(image_id)])

    await save_post(editor, post_id=post["id"], imageIds=[])

    assert count_image_files(runtime, image_id) == 0


async def test_deleting_a_post_deletes_its_images(runtime, editor, image_id):
    post = await save_post(editor, imageIds=[str(image_id)])

    await editor.client.delete(f"/posts/{post['id']}")

    assert count_image_files(runtime, image_id) == 0


async def test_erasure_deletes_drafts_with_their_images(runtime, editor, create_user, image_id):
    other_editor = await create_user("editor")
    await save_post(editor, imageIds=[str(image_id)], published=False)

    await erase_user(runtime, editor)

    assert (await other_editor.client.get("/post-drafts")).json() == []
    assert count_image_files(runtime, image_id) == 0


async def test_erasure_resends_published_posts_without_their_author(runtime, editor, participant, image_id):
    await save_post(editor, imageIds=[str(image_id)])
    cursor = (await participant.client.get("/sync")).json()["cursor"]

    await erase_user(runtime, editor)

    [post] = (await participant.client.get("/sync", params={"since": cursor})).json()["upserts"]["posts"]
    assert post["authorId"] is None
    assert (await participant.client.get(post["images"][0]["url"])).status_code == 200
