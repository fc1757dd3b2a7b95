"""An image URL names a session in place of a header. It never changes, and access is checked on every request."""

import hmac
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from skillyard.core.errors import NotFoundError
from skillyard.core.settings import Settings
from skillyard.core.signing import compute_keyed_hash
from skillyard.core.transaction import Transaction
from skillyard.images.deletion import IS_UNATTACHED
from skillyard.images.files import ImageVariant
from skillyard.models.auth import UserSession
from skillyard.models.change_log import ScopeMember
from skillyard.models.images import Image, ImageAttachment
from skillyard.models.users import User

SIGNATURE_LENGTH = 32

HAS_VISIBLE_HOLDER = exists().where(
    ImageAttachment.image_id == Image.id,
    ScopeMember.scope_id == ImageAttachment.scope_id,
    ScopeMember.user_id == User.id,
    ScopeMember.is_active,
)

SELECT_READABLE_MIME = (
    select(Image.mime)
    .select_from(UserSession)
    .join(User)
    .join(Image, Image.id == bindparam("image_id"))
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"), User.is_active)
    .where(HAS_VISIBLE_HOLDER | ((Image.owner_id == User.id) & IS_UNATTACHED))
)


def build_image_url(settings: Settings, *, image_id: UUID, session_id: UUID, variant: ImageVariant) -> str:
    signature = _compute_signature(settings, image_id=image_id, session_id=session_id)
    return f"{settings.public_url}/images/{image_id}/{variant}?session={session_id}&signature={signature}"


async def authorize_download(transaction: Transaction, *, image_id: UUID, session_id: UUID, signature: str) -> str:
    """Return the image's MIME type. A refusal does not tell a missing image from a forbidden one."""
    expected_signature = _compute_signature(transaction.runtime.settings, image_id=image_id, session_id=session_id)
    if hmac.compare_digest(signature.encode(), expected_signature.encode()):
        parameters = {"image_id": image_id, "session_id": session_id, "now": transaction.now}
        if mime := await transaction.session.scalar(SELECT_READABLE_MIME, parameters):
            return str(mime)
    raise NotFoundError(f"image {image_id} does not exist or this URL gives no access to it")


def _compute_signature(settings: Settings, *, image_id: UUID, session_id: UUID) -> str:
    return compute_keyed_hash(settings, purpose="image", value=f"{image_id}:{session_id}")[:SIGNATURE_LENGTH]
