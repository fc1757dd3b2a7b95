import hmac

from skillyard.core.settings import Settings


def compute_keyed_hash(settings: Settings, *, purpose: str, value: str) -> str:
    """Return the HMAC of `value` under SECRET_KEY. A hash made for one `purpose` is useless for another."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), f"{purpose}:{value}".encode(), "sha256").hex()
