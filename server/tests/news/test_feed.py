from skillyard.news.loading import FEED_PAGE_SIZE
from skillyard.sync.pages import HISTORY_SIZE
from tests.support.news import save_menu, save_post


async def get_cursor(user):
    return (await user.client.get("/sync")).json()["cursor"]


async def get_changes(user, cursor):
    return (await user.client.get("/sync", params={"since": cursor})).json()


async def test_pages_continue_before_a_sequence(editor):
    posts = [await save_post(editor) for _ in range(FEED_PAGE_SIZE + 2)]

    first_page = (await editor.client.get("/posts")).json()
    second_page = (await editor.client.get("/posts", params={"before": first_page[-1]["sequence"]})).json()

    assert len(first_page) == FEED_PAGE_SIZE
    assert first_page + second_page == posts[::-1]


async def test_previous_post_skips_menus_and_drafts(editor):
    oldest = await save_post(editor)
    await save_menu(editor)
    await save_post(editor, published=False)

    newest = await save_post(editor)

    assert (oldest["previousPostId"], newest["previousPostId"]) == (None, oldest["id"])


async def test_first_sync_bounds_the_news_but_keeps_the_menu(editor, participant):
    menu = await save_menu(editor)
    for _ in range(HISTORY_SIZE + 1):
        await save_post(editor)

    posts = await participant.list_synced("posts")

    assert len(posts) == HISTORY_SIZE + 1
    assert menu["id"] in [post["id"] for post in posts]


async def test_unpublished_post_leaves_phones(editor, participant):
    post = await save_post(editor)
    cursor = await get_cursor(participant)

    await save_post(editor, post_id=post["id"], published=False)

    assert (await get_changes(participant, cursor))["deletions"] == [{"collection": "posts", "id": post["id"]}]


async def test_deleting_a_post_relinks_the_next_one(editor, participant):
    oldest, middle, newest = [await save_post(editor) for _ in range(3)]
    cursor = await get_cursor(participant)

    await editor.client.delete(f"/posts/{middle['id']}")

    changes = await get_changes(participant, cursor)
    assert changes["deletions"] == [{"collection": "posts", "id": middle["id"]}]
    assert changes["upserts"]["posts"] == [newest | {"previousPostId": oldest["id"]}]


async def test_publishing_makes_open_apps_sync(editor, participant, connect_socket):
    socket = await connect_socket(participant.token)

    await save_post(editor)

    assert await socket.receive_event("sync:available") is not None
