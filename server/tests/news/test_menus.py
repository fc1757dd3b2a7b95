import asyncio

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from skillyard.core.transaction import begin_write
from skillyard.models.news import Post
from tests.support.news import request_save, save_menu


async def list_titles(user):
    return [post["title"] for post in await user.list_synced("posts")]


async def test_menu_keeps_its_text_per_weekday(editor, participant):
    await save_menu(editor, menuDays=["Soup ", "", "Curry\nRice"])

    [menu] = await participant.list_synced("posts")

    assert (menu["menuWeek"], menu["menuDays"]) == ("2027-W02", ["Soup", "", "Curry\nRice"])


async def test_second_menu_of_a_week_needs_confirmation(editor, participant):
    await save_menu(editor, title="First")

    response = await request_save(editor, type="menu", menuWeek="2027-W02", title="Second")

    assert (response.status_code, response.json()["code"]) == (409, "menu_exists")
    assert await list_titles(participant) == ["First"]


async def test_confirmed_second_menu_moves_the_first_to_the_drafts(editor, participant):
    await save_menu(editor, title="First")

    await save_menu(editor, title="Second", replaceMenu=True)

    assert await list_titles(participant) == ["Second"]
    assert [draft["title"] for draft in (await editor.client.get("/post-drafts")).json()] == ["First"]


async def test_menu_moved_to_another_week_replaces_that_weeks_menu(editor, participant):
    await save_menu(editor, title="Replaced")
    menu = await save_menu(editor, title="Moved", menuWeek="2027-W03")

    await save_menu(editor, post_id=menu["id"], title="Moved", replaceMenu=True)

    assert await list_titles(participant) == ["Moved"]


async def test_draft_menu_leaves_the_published_one(editor, participant):
    await save_menu(editor, title="Published")

    await save_menu(editor, title="Draft", published=False)

    assert await list_titles(participant) == ["Published"]


async def test_concurrent_publishing_leaves_one_menu(editor, participant):
    await asyncio.gather(*(save_menu(editor, replaceMenu=True) for _ in range(8)))

    assert len(await participant.list_synced("posts")) == 1


async def test_database_refuses_two_published_menus_for_a_week(editor, runtime):
    await save_menu(editor)
    await save_menu(editor, published=False)

    with pytest.raises(IntegrityError, match="ix_posts_menu_week"):
        async with begin_write(runtime) as transaction:
            await transaction.session.execute(update(Post).values(published=True))


@pytest.mark.parametrize(
    ("week", "expected_status"),
    [("2026-W53", 200), ("2027-W01", 200), ("2027-W53", 422), ("2027-W00", 422), ("2027-W1", 422), ("2027-01-11", 422)],
)
async def test_menu_week_must_be_an_existing_iso_week(editor, week, expected_status):
    assert (await request_save(editor, type="menu", menuWeek=week)).status_code == expected_status


@pytest.mark.parametrize("days", [["Soup"] * 6, ["x" * 501], ["a\0b"]], ids=["six days", "long text", "null character"])
async def test_invalid_menu_days_are_refused(editor, days):
    assert (await request_save(editor, type="menu", menuWeek="2027-W02", menuDays=days)).status_code == 422
