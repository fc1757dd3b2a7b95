"""The callers of the permission matrix, and the resources that their requests name."""

from uuid import uuid4

from sqlalchemy import update

from skillyard.core.transaction import begin_write
from skillyard.models.users import User
from tests.support.appointments import create_appointment
from tests.support.chat import create_message, start_group_chat
from tests.support.groups import create_group, create_group_post
from tests.support.images import create_image
from tests.support.news import save_post

# `owner` organises, owns or wrote each resource. `non_member` is an administrator, to show that the role opens nothing.
CALLER_ROLES = {
    "deactivated": "admin",
    "non_member": "admin",
    "participant": "participant",
    "employee": "employee",
    "editor": "editor",
    "admin": "admin",
    "owner": "employee",
}

OWNER = {"owner"}
INVITEES = {"participant", "employee", "editor", "admin"}
MEMBERS = INVITEES | OWNER
EMPLOYEE_MEMBERS = MEMBERS - {"participant"}
SIGNED_IN = MEMBERS | {"non_member"}
EMPLOYEES = SIGNED_IN - {"participant"}
EDITORS = {"editor"}
ADMINS = {"admin", "non_member"}
ANYONE = SIGNED_IN | {"anonymous", "deactivated"}


class Resources:
    """Each `create_<name>` method makes a new value for the placeholder `$<name>`."""

    def __init__(self, *, runtime, users, create_user):
        self.runtime = runtime
        self.users = users
        self.owner = users["owner"]
        self.members = [users[name] for name in [*INVITEES, "deactivated"]]
        self.create_signed_in_user = create_user
        self.caller = self.owner

    async def set_active(self, user, *, is_active):
        async with begin_write(self.runtime) as transaction:
            await transaction.session.execute(update(User).where(User.id == user.id).values(is_active=is_active))

    async def create_uuid(self):
        return uuid4()

    async def create_user(self):
        return (await self.create_signed_in_user()).id

    async def create_email(self):
        return (await self.create_signed_in_user()).email

    async def create_invited_user(self):
        body = {"displayName": "New User", "email": f"{uuid4()}@example.org"}
        return (await self.users["admin"].client.post("/users", json=body)).json()["id"]

    async def create_employee_member(self):
        return self.users["employee"].id

    async def create_appointment(self):
        return (await create_appointment(self.owner, inviteeIds=[member.id for member in self.members]))["id"]

    async def create_conversation(self):
        return await start_group_chat(self.owner, *self.members)

    async def create_message(self):
        conversation_id = await self.create_conversation()
        return (await create_message(self.runtime, sender=self.owner, conversation_id=conversation_id))["id"]

    async def create_group(self):
        return await create_group(self.owner, *self.members)

    async def create_group_post_path(self):
        group_id = await self.create_group()
        return f"/groups/{group_id}/posts/{(await create_group_post(self.owner, group_id))['id']}"

    async def create_post(self):
        return (await save_post(self.users["editor"]))["id"]

    async def create_own_image(self):
        return await create_image(self.runtime, owner=self.caller)

    async def create_image_url(self):
        image_id = await create_image(self.runtime, owner=self.owner)
        post = await create_group_post(self.owner, await self.create_group(), image_ids=[image_id])
        return post["images"][0]["url"]

    async def create_feed_url(self):
        return (await self.owner.client.get("/calendar-link")).json()["url"]

    async def create_deletion_request(self):
        return (await (await self.create_signed_in_user()).client.post("/deletion-requests")).json()["id"]
