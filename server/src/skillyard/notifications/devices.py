from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from skillyard.auth.sessions import Viewer
from skillyard.core.transaction import Transaction
from skillyard.models.notifications import Device, Platform


async def save_device(transaction: Transaction, *, viewer: Viewer, push_token: str, platform: Platform) -> None:
    """Bind `push_token` to the viewer's session, replacing the registration of whoever used the phone before."""
    await transaction.session.execute(
        delete(Device).where(Device.push_token == push_token, Device.session_id != viewer.session_id)
    )
    values = {"push_token": push_token, "platform": platform, "updated_at": transaction.now}
    await transaction.session.execute(
        insert(Device)
        .values(user_id=viewer.user.id, session_id=viewer.session_id, **values)
        .on_conflict_do_update(index_elements=[Device.session_id], set_=values)
    )
