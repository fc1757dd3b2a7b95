from datetime import timedelta

import pytest

from tests.support.news import request_save, save_post


async def test_published_post_syncs_to_every_user(editor, participant):
    post = await save_post(editor, title="Open day")

    [synced] = await participant.list_synced("posts")

    assert (synced["id"], synced["title"], synced["authorId"]) == (post["id"], "Open day", str(editor.id))


@pytest.mark.parametrize("role", ["participant", "employee", "admin"])
async def test_only_editors_write_posts_and_list_drafts(create_user, editor, role):
    post = await save_post(editor)
    user = await create_user(role)

    responses = [
        await request_save(user),
        await user.client.delete(f"/posts/{post['id']}"),
        await user.client.get("/post-drafts"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


async def test_draft_is_hidden_from_other_users(editor, participant):
    draft = await save_post(editor, published=False)

    assert await participant.list_synced("posts") == []
    assert (await participant.client.get("/posts")).json() == []
    assert (await participant.client.get(f"/posts/{draft['id']}")).status_code == 404


async def test_drafts_of_all_editors_are_listed_by_latest_change(editor, create_user, clock):
    await save_post(editor, title="Older", published=False)
    clock.advance(timedelta(minutes=1))
    await save_post(await create_user("editor"), title="Newer", published=False)
    await save_post(editor, title="Published")

    drafts = (await editor.client.get("/post-drafts")).json()

    assert [draft["title"] for draft in drafts] == ["Newer", "Older"]


async def test_editing_keeps_the_position_in_the_feed(editor, clock):
    post = await save_post(editor)
    clock.advance(timedelta(hours=1))

    edited = await save_post(editor, post_id=post["id"], title="Corrected")

    assert (edited["sequence"], edited["publishedAt"]) == (post["sequence"], post["publishedAt"])


async def test_draft_enters_the_feed_at_the_top(editor):
    draft = await save_post(editor, title="Written first", published=False)
    await save_post(editor, title="Written second")

    await save_post(editor, post_id=draft["id"], title="Written first")

    assert [post["title"] for post in (await editor.client.get("/posts")).json()] == ["Written first", "Written second"]


async def test_retried_save_changes_nothing(editor):
    post = await save_post(editor, baseRevision=0)

    assert await save_post(editor, post_id=post["id"], baseRevision=0) == post


async def test_save_on_an_outdated_revision_is_refused(editor):
    post = await save_post(editor)
    await save_post(editor, post_id=post["id"], title="First edit", baseRevision=1)

    response = await request_save(editor, post_id=post["id"], title="Second edit", baseRevision=1)

    assert (response.status_code, response.json()["code"]) == (409, "post_changed")


async def test_edit_does_not_restore_a_deleted_post(editor):
    post = await save_post(editor)
    await editor.client.delete(f"/posts/{post['id']}")

    response = await request_save(editor, post_id=post["id"], baseRevision=1)

    assert response.json()["code"] == "post_changed"


async def test_published_news_cannot_become_a_menu(editor):
    post = await save_post(editor)

    response = await request_save(editor, post_id=post["id"], type="menu", menuWeek="2027-W02")

    assert response.status_code == 422


@pytest.mark.parametrize(
    "fields",
    [{"title": "  "}, {"title": "x" * 151}, {"body": "x" * 10_001}, {"menuWeek": "2027-W02"}, {"type": "menu"}],
    ids=["blank title", "long title", "long body", "news with week", "menu without week"],
)
async def test_invalid_post_is_refused(editor, fields):
    assert (await request_save(editor, **fields)).status_code == 422
