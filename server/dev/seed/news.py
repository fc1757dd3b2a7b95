from datetime import timedelta
from uuid import UUID, uuid4

from dev.seed.centre import Centre
from dev.seed.images import create_seed_image
from dev.seed.news_content import DRAFT_POST, MENU_NOTE, MENUS, NEWS_POSTS, SeedPost
from skillyard.change_log.scopes import EVERYONE_SCOPE_ID
from skillyard.models.news import Post, PostType
from skillyard.news.editing import save_post
from skillyard.news.schemas import SavePostRequest
from skillyard.read_markers.updates import save_read_marker


async def seed_news(centre: Centre) -> None:
    editor_id = centre.users["Lena Haddad"].id
    posts = [await _create_news_post(centre, seed, editor_id=editor_id, published=True) for seed in NEWS_POSTS]
    await _create_news_post(centre, DRAFT_POST, editor_id=editor_id, published=False)
    for week_offset, days in MENUS.items():
        await _create_menu(centre, week_offset=week_offset, days=days, editor_id=editor_id)

    # Only the latest post is unread.
    async with centre.begin_write(at=centre.get_now()) as transaction:
        for user in centre.users.values():
            await save_read_marker(
                transaction, user_id=user.id, thread_id=EVERYONE_SCOPE_ID, read_sequence=posts[-2].sequence
            )


async def _create_news_post(centre: Centre, seed: SeedPost, *, editor_id: UUID, published: bool) -> Post:
    async with centre.begin_write(at=centre.get_now() - timedelta(hours=seed.age_in_hours)) as transaction:
        image_ids = [
            await create_seed_image(transaction, owner_id=editor_id, illustration=illustration)
            for illustration in seed.illustrations
        ]
        body = "\n\n".join(seed.paragraphs)
        request = SavePostRequest(
            type=PostType.NEWS, title=seed.title, body=body, image_ids=image_ids, published=published
        )
        return await save_post(transaction, post_id=uuid4(), request=request, editor_id=editor_id)


async def _create_menu(centre: Centre, *, week_offset: int, days: list[str], editor_id: UUID) -> None:
    day_in_week = centre.get_now() + timedelta(weeks=week_offset)
    async with centre.begin_write(at=day_in_week - timedelta(days=8)) as transaction:
        request = SavePostRequest(
            type=PostType.MENU,
            title="Canteen menu",
            body=MENU_NOTE,
            image_ids=[await create_seed_image(transaction, owner_id=editor_id, illustration="lunch")],
            menu_week=day_in_week.strftime("%G-W%V"),
            menu_days=days,
            published=True,
        )
        await save_post(transaction, post_id=uuid4(), request=request, editor_id=editor_id)
