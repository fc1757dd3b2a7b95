from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from skillyard.access import require_role
from skillyard.auth.dependencies import CurrentUser, CurrentViewer
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import CurrentRuntime
from skillyard.core.transaction import begin_snapshot
from skillyard.models.users import Role
from skillyard.news.editing import delete_post, save_post
from skillyard.news.loading import get_post, list_drafts, list_feed_page
from skillyard.news.schemas import PostSchema, SavePostRequest
from skillyard.threads.history import MAX_SEQUENCE, BeforeSequence

router = APIRouter(tags=["news"])


@router.get("/posts")
async def read_news_feed(
    runtime: CurrentRuntime, viewer: CurrentViewer, before: BeforeSequence = MAX_SEQUENCE
) -> list[PostSchema]:
    """Return a page of published news, newest first."""
    async with begin_snapshot(runtime) as transaction:
        return await list_feed_page(transaction, before=before, viewer=viewer)


@router.get("/post-drafts")
async def read_post_drafts(runtime: CurrentRuntime, viewer: CurrentViewer) -> list[PostSchema]:
    """Return every editor's drafts, most recently changed first."""
    require_role(viewer.user, Role.EDITOR)
    async with begin_snapshot(runtime) as transaction:
        return await list_drafts(transaction, viewer=viewer)


@router.get("/posts/{post_id}")
async def read_post(post_id: UUID, runtime: CurrentRuntime, viewer: CurrentViewer) -> PostSchema:
    async with begin_snapshot(runtime) as transaction:
        return await get_post(transaction, post_id=post_id, viewer=viewer)


@router.put("/posts/{post_id}")
async def write_post(
    post_id: UUID, body: SavePostRequest, runtime: CurrentRuntime, viewer: CurrentViewer
) -> PostSchema:
    """Create, edit, publish or unpublish a post. The client chooses the id of a new post."""
    require_role(viewer.user, Role.EDITOR)
    async with begin_synced_write(runtime) as transaction:
        await save_post(transaction, post_id=post_id, request=body, editor_id=viewer.user.id)
        return await get_post(transaction, post_id=post_id, viewer=viewer)


@router.delete("/posts/{post_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_post(post_id: UUID, runtime: CurrentRuntime, user: CurrentUser) -> None:
    require_role(user, Role.EDITOR)
    async with begin_synced_write(runtime) as transaction:
        await delete_post(transaction, post_id=post_id)
