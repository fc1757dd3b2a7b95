"""Routes for the preview's panel and the end-to-end tests. The wheel does not contain them."""

from fastapi import APIRouter

from dev.mailbox import Mail, Mailbox
from dev.users import DEV_PASSWORD, create_signed_in_user
from skillyard.auth.schemas import UserSchema
from skillyard.core.runtime import CurrentRuntime
from skillyard.core.schemas import RequestSchema
from skillyard.models.users import Role


class DevUserRequest(RequestSchema):
    role: Role
    display_name: str


class DevUserSchema(UserSchema):
    password: str
    token: str
    user: UserSchema


def create_dev_router(mailbox: Mailbox) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mailbox")
    async def list_mails() -> list[Mail]:
        return mailbox.mails

    @router.post("/users")
    async def create_dev_user(body: DevUserRequest, runtime: CurrentRuntime) -> DevUserSchema:
        user, token = await create_signed_in_user(runtime, role=body.role, display_name=body.display_name)
        schema = UserSchema.model_validate(user)
        return DevUserSchema(**dict(schema), password=DEV_PASSWORD, token=token, user=schema)

    return router
