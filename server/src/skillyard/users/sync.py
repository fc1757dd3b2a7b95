from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import select

from skillyard.auth.schemas import UserSchema
from skillyard.auth.sessions import Viewer
from skillyard.change_log.scopes import EVERYONE_SCOPE_ID
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.images.files import ImageVariant
from skillyard.images.signed_urls import build_image_url
from skillyard.models.users import User
from skillyard.notifications.settings import get_notification_settings
from skillyard.users.schemas import AccountSchema, PersonSchema


async def load_people(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[PersonSchema]:
    rows = await transaction.session.execute(
        select(User.id, User.display_name, User.role, User.is_active, User.photo_id).where(match_any_id(User.id, ids))
    )
    build_photo_url = partial(
        build_image_url, transaction.runtime.settings, session_id=viewer.session_id, variant=ImageVariant.THUMBNAIL
    )
    return [
        PersonSchema(
            id=user_id,
            scope_id=EVERYONE_SCOPE_ID,
            display_name=display_name,
            role=role,
            active=is_active,
            photo_url=build_photo_url(image_id=photo_id) if photo_id else None,
        )
        for user_id, display_name, role, is_active, photo_id in rows.all()
    ]


async def load_accounts(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[AccountSchema]:
    user = await transaction.session.get_one(User, viewer.user.id)
    account = AccountSchema(
        **UserSchema.model_validate(user).model_dump(by_alias=False),
        scope_id=user.id,
        notification_settings=await get_notification_settings(transaction, user_id=user.id),
        time_zone=transaction.runtime.settings.time_zone.key,
    )
    return [account]
