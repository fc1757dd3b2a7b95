from uuid import UUID

from skillyard.change_log.scopes import EVERYONE_SCOPE_ID
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.images.attachments import replace_images
from skillyard.models.change_log import Collection
from skillyard.users.creation import record_user_change
from skillyard.users.updates import lock_user


async def set_photo(transaction: SyncedTransaction, *, user_id: UUID, image_id: UUID | None) -> None:
    """Replace the user's photo, or remove it when `image_id` is None. The previous image is deleted."""
    user = await lock_user(transaction, user_id=user_id)
    image_ids = [image_id] if image_id else []
    await replace_images(
        transaction,
        image_ids=image_ids,
        collection=Collection.PEOPLE,
        holder_id=user.id,
        scope_id=EVERYONE_SCOPE_ID,
        actor_id=user.id,
    )
    user.photo_id = image_id
    record_user_change(transaction, user=user)
