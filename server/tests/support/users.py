from dev.users import DEV_PASSWORD
from tests.support.phone_cache import PhoneCache


class SignedInUser:
    def __init__(self, *, user, token, client):
        self.user = user
        self.id = str(user.id)
        self.email = user.email
        self.password = DEV_PASSWORD
        self.token = token
        self.client = client
        self.cache = PhoneCache(client)

    async def list_synced(self, collection):
        """Sync incrementally and return the cached entities of `collection`."""
        return list((await self.cache.synchronize())[collection].values())
