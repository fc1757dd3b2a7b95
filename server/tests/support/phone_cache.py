from skillyard.models.change_log import Collection


class PhoneCache:
    """Applies sync pages as the app does. `cache["people"]` maps ids to JSON entities."""

    def __init__(self, client):
        self.client = client
        self.clear()

    def clear(self):
        self.cursor = ""
        self.collections = {collection.value: {} for collection in Collection}

    def __getitem__(self, collection):
        return self.collections[collection]

    async def synchronize(self):
        while await self.apply_next_page():
            pass
        return self

    async def apply_next_page(self):
        """Return whether more pages follow."""
        response = await self.client.get("/sync", params={"since": self.cursor})
        if response.status_code == 410:
            self.clear()
            return True
        page = response.raise_for_status().json()
        for name, entities in self.collections.items():
            self.collections[name] = {
                key: entity for key, entity in entities.items() if entity["scopeId"] not in page["resetScopeIds"]
            }
        for deletion in page["deletions"]:
            self[deletion["collection"]].pop(deletion["id"], None)
        for name, entities in page["upserts"].items():
            self[name].update({entity["id"]: entity for entity in entities})
        self.cursor = page["cursor"]
        return page["hasMore"]
