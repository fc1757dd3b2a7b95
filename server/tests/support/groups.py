from uuid import uuid4


async def create_group(owner, *members, **fields):
    """Create a group of the employee `owner` and return its id."""
    body = {"name": "Electronics 26", "memberIds": [member.id for member in members], **fields}
    return (await owner.client.post("/groups", json=body)).raise_for_status().json()["id"]


async def get_group(member, group_id):
    return (await member.client.get(f"/groups/{group_id}")).raise_for_status().json()


async def update_group_members(actor, group_id, *, added=(), removed=()):
    """Return the response, whatever its status."""
    body = {"addedIds": [user.id for user in added], "removedIds": [user.id for user in removed]}
    return await actor.client.patch(f"/groups/{group_id}/members", json=body)


def build_group_post(text="Hello", *, image_ids=()):
    return {"id": str(uuid4()), "text": text, "imageIds": [str(image_id) for image_id in image_ids]}


async def create_group_post(author, group_id, text="Hello", *, image_ids=()):
    response = await author.client.post(f"/groups/{group_id}/posts", json=build_group_post(text, image_ids=image_ids))
    return response.raise_for_status().json()
