from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from skillyard.auth.sessions import Viewer, find_viewer, find_viewer_by_token
from skillyard.core.errors import NotAuthenticatedError
from skillyard.core.runtime import Runtime
from skillyard.core.transaction import begin_write
from skillyard.models.auth import SessionSocket
from skillyard.realtime import get_user_room


def register_socket_events(runtime: Runtime) -> None:
    socket_server = runtime.socket_server

    async def accept_socket(socket_id: str, _environ: object, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        viewer = await find_viewer_by_token(runtime, token=token) if isinstance(token, str) else None
        if viewer is None:
            raise SocketRefusedError(NotAuthenticatedError.code)
        try:
            async with begin_write(runtime) as transaction:
                transaction.session.add(SessionSocket(socket_id=socket_id, session_id=viewer.session_id))
        except IntegrityError as error:
            raise SocketRefusedError(NotAuthenticatedError.code) from error
        await socket_server.save_session(socket_id, {"session_id": viewer.session_id})
        await socket_server.enter_room(socket_id, get_user_room(viewer.user.id))

    async def remove_socket(socket_id: str, _reason: str) -> None:
        async with begin_write(runtime) as transaction:
            await transaction.session.execute(delete(SessionSocket).where(SessionSocket.socket_id == socket_id))

    socket_server.on("connect", accept_socket)
    socket_server.on("disconnect", remove_socket)


async def get_socket_viewer(runtime: Runtime, *, socket_id: str) -> Viewer:
    """Authenticate a socket event. The session is read again, so a revocation or role change applies at once."""
    socket_session = await runtime.socket_server.get_session(socket_id)
    viewer = await find_viewer(runtime, session_id=socket_session["session_id"])
    if viewer is None:
        raise NotAuthenticatedError("the socket's session has ended")
    return viewer
