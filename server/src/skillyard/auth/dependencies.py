from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request
from fastapi_users import BaseUserManager, FastAPIUsers
from fastapi_users.authentication import AuthenticationBackend, BearerTransport, Strategy

from skillyard.auth.sessions import Viewer, find_viewer_by_token
from skillyard.auth.user_manager import UserManager
from skillyard.core.errors import NotAuthenticatedError
from skillyard.core.runtime import Runtime
from skillyard.models.users import User


class SessionStrategy(Strategy[Any, UUID]):
    """Reads a JWT whose `sid` claim names a session row, so that it can be revoked."""

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime

    async def read_token(self, token: str | None, user_manager: BaseUserManager[Any, UUID]) -> Viewer | None:
        return await find_viewer_by_token(self.runtime, token=token) if token else None

    async def write_token(self, user: Viewer) -> str:
        raise NotImplementedError("start_session writes tokens inside the caller's transaction")

    async def destroy_token(self, token: str, user: Viewer) -> None:
        raise NotImplementedError("revoke_session ends sessions inside the caller's transaction")


async def get_user_manager(request: Request) -> UserManager:
    user_manager: UserManager = request.app.state.user_manager
    return user_manager


async def get_strategy(request: Request) -> SessionStrategy:
    return SessionStrategy(request.app.state.runtime)


backend = AuthenticationBackend(name="session", transport=BearerTransport("auth/login"), get_strategy=get_strategy)
find_current_viewer = FastAPIUsers[Any, UUID](get_user_manager, [backend]).current_user(optional=True)


async def get_current_viewer(viewer: Annotated[Viewer | None, Depends(find_current_viewer)]) -> Viewer:
    if viewer is None:
        raise NotAuthenticatedError("the bearer token is missing, invalid or revoked")
    return viewer


CurrentViewer = Annotated[Viewer, Depends(get_current_viewer)]


async def get_current_user(viewer: CurrentViewer) -> User:
    return viewer.user


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentUserManager = Annotated[UserManager, Depends(get_user_manager)]
