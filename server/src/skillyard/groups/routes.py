from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from skillyard.access import require_employee
from skillyard.auth.dependencies import CurrentUser, CurrentViewer
from skillyard.auth.sessions import Viewer
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import CurrentRuntime
from skillyard.core.transaction import Transaction, begin_snapshot
from skillyard.groups import management, members, posts
from skillyard.groups.permissions import get_joined_group, get_managed_group, get_owned_group
from skillyard.groups.schemas import (
    GroupOwnerRequest,
    GroupPostSchema,
    GroupSchema,
    NewGroupRequest,
    UpdateGroupMembersRequest,
    UpdateGroupRequest,
)
from skillyard.groups.sync import load_groups
from skillyard.threads.history import MAX_SEQUENCE, BeforeSequence
from skillyard.threads.schemas import NewThreadItemRequest

router = APIRouter(prefix="/groups", tags=["groups"])

GroupId = Annotated[UUID, Path(alias="id")]


@router.post("", status_code=HTTPStatus.CREATED)
async def create_group(body: NewGroupRequest, runtime: CurrentRuntime, viewer: CurrentViewer) -> GroupSchema:
    require_employee(viewer.user)
    async with begin_synced_write(runtime) as transaction:
        group = await management.create_group(
            transaction,
            group_id=body.id,
            name=body.name,
            description=body.description,
            owner_id=viewer.user.id,
            member_ids=body.member_ids,
        )
        return await _load_group(transaction, group_id=group.id, viewer=viewer)


@router.get("/{id}")
async def get_group(group_id: GroupId, runtime: CurrentRuntime, viewer: CurrentViewer) -> GroupSchema:
    async with begin_snapshot(runtime) as transaction:
        await get_joined_group(transaction, group_id=group_id, actor=viewer.user)
        return await _load_group(transaction, group_id=group_id, viewer=viewer)


@router.patch("/{id}")
async def update_group(
    group_id: GroupId, body: UpdateGroupRequest, runtime: CurrentRuntime, viewer: CurrentViewer
) -> GroupSchema:
    async with begin_synced_write(runtime) as transaction:
        group = await get_managed_group(transaction, group_id=group_id, actor=viewer.user)
        await management.update_group(transaction, group=group, changes=body)
        return await _load_group(transaction, group_id=group_id, viewer=viewer)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_group(group_id: GroupId, runtime: CurrentRuntime, user: CurrentUser) -> None:
    async with begin_synced_write(runtime) as transaction:
        group = await get_owned_group(transaction, group_id=group_id, actor=user)
        await management.delete_group(transaction, group=group)


@router.patch("/{id}/members", status_code=HTTPStatus.NO_CONTENT)
async def update_group_members(
    group_id: GroupId, body: UpdateGroupMembersRequest, runtime: CurrentRuntime, user: CurrentUser
) -> None:
    """An employee other than the owner leaves the group by naming their own id in `removedIds`."""
    async with begin_synced_write(runtime) as transaction:
        group = await get_managed_group(transaction, group_id=group_id, actor=user)
        added_ids = set(body.added_ids).difference(body.removed_ids)
        await members.remove_group_members(transaction, group=group, user_ids=body.removed_ids, actor_id=user.id)
        await members.add_group_members(transaction, group=group, user_ids=added_ids, actor_id=user.id)


@router.put("/{id}/owner", status_code=HTTPStatus.NO_CONTENT)
async def transfer_group(
    group_id: GroupId, body: GroupOwnerRequest, runtime: CurrentRuntime, user: CurrentUser
) -> None:
    async with begin_synced_write(runtime) as transaction:
        group = await get_owned_group(transaction, group_id=group_id, actor=user)
        await management.transfer_group(transaction, group=group, owner_id=body.owner_id)


@router.get("/{id}/posts")
async def list_group_posts(
    group_id: GroupId, runtime: CurrentRuntime, viewer: CurrentViewer, before: BeforeSequence = MAX_SEQUENCE
) -> list[GroupPostSchema]:
    """Return one page of history, oldest first."""
    async with begin_snapshot(runtime) as transaction:
        return await posts.list_older_posts(transaction, group_id=group_id, before=before, viewer=viewer)


@router.post("/{id}/posts", status_code=HTTPStatus.CREATED)
async def create_group_post(
    group_id: GroupId, body: NewThreadItemRequest, runtime: CurrentRuntime, viewer: CurrentViewer
) -> GroupPostSchema:
    async with begin_synced_write(runtime) as transaction:
        return await posts.create_post(transaction, group_id=group_id, request=body, author=viewer)


@router.delete("/{id}/posts/{post_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_group_post(group_id: GroupId, post_id: UUID, runtime: CurrentRuntime, user: CurrentUser) -> None:
    async with begin_synced_write(runtime) as transaction:
        await posts.delete_post(transaction, group_id=group_id, post_id=post_id, actor=user)


async def _load_group(transaction: Transaction, *, group_id: UUID, viewer: Viewer) -> GroupSchema:
    [group] = await load_groups(transaction, ids=[group_id], viewer=viewer)
    return group
