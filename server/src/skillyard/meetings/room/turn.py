import base64
import hmac
from datetime import datetime, timedelta
from uuid import UUID

from skillyard.core.settings import Settings
from skillyard.meetings.room.schemas import IceServerSchema

TURN_CREDENTIAL_LIFETIME = timedelta(hours=1)


def create_ice_servers(settings: Settings, *, peer_id: UUID, now: datetime) -> list[IceServerSchema]:
    """Return credentials in the form that coturn's `use-auth-secret` option checks, or nothing without a server."""
    if not settings.turn_url or not settings.turn_secret:
        return []
    username = f"{int((now + TURN_CREDENTIAL_LIFETIME).timestamp())}:{peer_id}"
    digest = hmac.digest(settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1")
    urls = [url.strip() for url in settings.turn_url.split(",")]
    return [IceServerSchema(urls=urls, username=username, credential=base64.b64encode(digest).decode())]
