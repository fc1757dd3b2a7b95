from datetime import timedelta
from uuid import uuid4

from dev.seed.centre import Centre
from dev.seed.group_content import GROUPS, SeedGroup, SeedPost
from dev.seed.images import create_seed_image
from skillyard.auth.sessions import Viewer
from skillyard.groups.management import create_group
from skillyard.groups.posts import create_post
from skillyard.read_markers.updates import save_read_marker
from skillyard.threads.schemas import NewThreadItemRequest


async def seed_groups(centre: Centre) -> None:
    for group in GROUPS:
        await _create_group(centre, group=group)
        sequences = [await _create_post(centre, group=group, post=post) for post in group.posts]
        await _save_read_markers(centre, group=group, sequences=sequences)


async def _create_group(centre: Centre, *, group: SeedGroup) -> None:
    owner_id, *member_ids = (centre.users[name].id for name in group.members)
    async with centre.begin_write(at=centre.get_time(days_from_today=-45, at="09:00")) as transaction:
        created = await create_group(
            transaction, name=group.name, description=group.description, owner_id=owner_id, member_ids=member_ids
        )
    centre.group_ids[group.name] = created.id


async def _create_post(centre: Centre, *, group: SeedGroup, post: SeedPost) -> int:
    """Return the sequence of the stored post."""
    author = Viewer(centre.users[post.author], session_id=uuid4())
    async with centre.begin_write(at=centre.get_now() - timedelta(hours=post.hours_ago)) as transaction:
        image_ids = [
            await create_seed_image(transaction, owner_id=author.user.id, illustration=illustration)
            for illustration in post.illustrations
        ]
        request = NewThreadItemRequest(id=uuid4(), text=post.text, image_ids=image_ids)
        created = await create_post(transaction, group_id=centre.group_ids[group.name], request=request, author=author)
    return created.sequence


async def _save_read_markers(centre: Centre, *, group: SeedGroup, sequences: list[int]) -> None:
    async with centre.begin_write(at=centre.get_now()) as transaction:
        for name in group.members:
            await save_read_marker(
                transaction,
                user_id=centre.users[name].id,
                thread_id=centre.group_ids[group.name],
                read_sequence=sequences[-1 - group.unread_counts.get(name, 0)],
                muted=name in group.muted_by,
            )
