import asyncio
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile
from sqlalchemy import select

from skillyard.auth.dependencies import ClientAddress, CurrentUser, CurrentViewer
from skillyard.auth.passwords import hash_password
from skillyard.auth.throttling import register_attempt
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import CurrentRuntime
from skillyard.core.transaction import begin_read, begin_snapshot, begin_write
from skillyard.models.users import User
from skillyard.users.administrators import CurrentAdministrator, begin_administrative_write
from skillyard.users.creation import NewUser
from skillyard.users.invitations import invite_users, resend_invitation
from skillyard.users.password_change import replace_password, require_current_password
from skillyard.users.photos import set_photo
from skillyard.users.roster.execution import execute_import
from skillyard.users.roster.planning import plan_import
from skillyard.users.roster.rows import parse_roster
from skillyard.users.roster.schemas import RosterReportSchema
from skillyard.users.schemas import (
    ChangePasswordRequest,
    CreateUserRequest,
    ManagedUserSchema,
    PhotoRequest,
    UpdateUserRequest,
)
from skillyard.users.updates import lock_user, update_user

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(runtime: CurrentRuntime, _administrator: CurrentAdministrator) -> list[ManagedUserSchema]:
    statement = select(
        User.id, User.email, User.display_name, User.role, User.is_active, User.created_at, User.has_password
    )
    async with begin_read(runtime) as transaction:
        return [ManagedUserSchema.model_validate(row) for row in await transaction.session.execute(statement)]


@router.post("/users", status_code=HTTPStatus.CREATED)
async def create_user(
    body: CreateUserRequest, runtime: CurrentRuntime, administrator: CurrentAdministrator
) -> ManagedUserSchema:
    """Create an account and mail its owner a code with which to set a password."""
    new_user = NewUser(email=body.email, display_name=body.display_name, role=body.role)
    async with begin_administrative_write(runtime, administrator=administrator) as transaction:
        [user] = await invite_users(transaction, new_users=[new_user])
    return ManagedUserSchema.model_validate(user)


@router.post("/users/import")
async def import_roster(
    file: UploadFile,
    runtime: CurrentRuntime,
    administrator: CurrentAdministrator,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> RosterReportSchema:
    """Create the accounts, groups and memberships that a CSV file lists. Rows with a problem are skipped."""
    rows = await asyncio.to_thread(parse_roster, await file.read())
    if dry_run:
        async with begin_snapshot(runtime) as snapshot:
            plan = await plan_import(snapshot, rows=rows, administrator=administrator)
    else:
        async with begin_administrative_write(runtime, administrator=administrator) as transaction:
            plan = await plan_import(transaction, rows=rows, administrator=administrator)
            await execute_import(transaction, plan=plan)
    return plan.build_report()


@router.patch("/users/{user_id}")
async def edit_user(
    user_id: UUID, body: UpdateUserRequest, runtime: CurrentRuntime, administrator: CurrentAdministrator
) -> ManagedUserSchema:
    async with begin_administrative_write(runtime, administrator=administrator) as transaction:
        user = await update_user(transaction, user_id=user_id, changes=body)
    return ManagedUserSchema.model_validate(user)


@router.post("/users/{user_id}/invitation", status_code=HTTPStatus.NO_CONTENT)
async def send_new_invitation(user_id: UUID, runtime: CurrentRuntime, _administrator: CurrentAdministrator) -> None:
    """Mail a new code to a user who has no password yet. The previous code stops working."""
    async with begin_write(runtime) as transaction:
        await resend_invitation(transaction, user=await lock_user(transaction, user_id=user_id))


@router.put("/profile/photo", status_code=HTTPStatus.NO_CONTENT)
async def update_photo(body: PhotoRequest, runtime: CurrentRuntime, user: CurrentUser) -> None:
    async with begin_synced_write(runtime) as transaction:
        await set_photo(transaction, user_id=user.id, image_id=body.image_id)


@router.delete("/profile/photo", status_code=HTTPStatus.NO_CONTENT)
async def remove_photo(runtime: CurrentRuntime, user: CurrentUser) -> None:
    async with begin_synced_write(runtime) as transaction:
        await set_photo(transaction, user_id=user.id, image_id=None)


@router.put("/profile/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: ChangePasswordRequest, runtime: CurrentRuntime, viewer: CurrentViewer, address: ClientAddress
) -> None:
    """Replace the password and sign out every other device."""
    await register_attempt(runtime, purpose="password", email=viewer.user.email, address=address)
    await require_current_password(viewer.user, body.current_password)
    hashed_password = await hash_password(body.new_password)
    async with begin_write(runtime) as transaction:
        await replace_password(transaction, viewer=viewer, hashed_password=hashed_password)
