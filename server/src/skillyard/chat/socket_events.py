from typing import Any

from pydantic import ValidationError

from skillyard.auth.socket_events import get_socket_viewer
from skillyard.change_log.transaction import begin_synced_write
from skillyard.chat.messages import send_message
from skillyard.chat.schemas import AcknowledgementSchema, MessageSchema, NewMessageRequest, RefusalSchema
from skillyard.core.errors import ApplicationError, InvalidInputError
from skillyard.core.runtime import Runtime


def register_socket_events(runtime: Runtime) -> None:
    async def acknowledge_message(socket_id: str, payload: object = None) -> dict[str, Any]:
        """A failure other than a refusal sends no acknowledgement, so the phone times out and retries."""
        try:
            message = await _receive_message(runtime, socket_id=socket_id, payload=payload)
        except ApplicationError as error:
            refusal = RefusalSchema(code=error.code, message=error.message, status=error.status)
            return AcknowledgementSchema(error=refusal).model_dump(mode="json")
        return AcknowledgementSchema(message=message).model_dump(mode="json")

    runtime.socket_server.on("message:send", acknowledge_message)


async def _receive_message(runtime: Runtime, *, socket_id: str, payload: object) -> MessageSchema:
    sender = await get_socket_viewer(runtime, socket_id=socket_id)
    try:
        request = NewMessageRequest.model_validate(payload)
    except ValidationError as error:
        problem = error.errors()[0]
        raise InvalidInputError(f"{'.'.join(map(str, problem['loc'])) or 'payload'}: {problem['msg']}") from error
    async with begin_synced_write(runtime) as transaction:
        return await send_message(transaction, request=request, sender=sender)
