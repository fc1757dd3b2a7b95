from typing import Any

import structlog
from pydantic import ValidationError

from skillyard.auth.socket_events import get_socket_viewer
from skillyard.chat.batching import MessageBatcher
from skillyard.chat.schemas import AcknowledgementSchema, NewMessageRequest, RefusalSchema
from skillyard.chat.sending import Submission
from skillyard.core.errors import ApplicationError, InternalError, InvalidInputError
from skillyard.core.runtime import Runtime

logger = structlog.get_logger()


def register_socket_events(runtime: Runtime) -> None:
    batcher = MessageBatcher(runtime)

    async def acknowledge_message(socket_id: str, payload: object = None) -> dict[str, Any]:
        try:
            sender = await get_socket_viewer(runtime, socket_id=socket_id)
            message = await batcher.send_message(Submission(_parse_request(payload), sender))
        except ApplicationError as error:
            return _build_refusal(error)
        except Exception:
            logger.exception("message_send_failed")
            return _build_refusal(InternalError("message:send failed"))
        return AcknowledgementSchema(message=message).model_dump(mode="json")

    runtime.socket_server.on("message:send", acknowledge_message)


def _build_refusal(error: ApplicationError) -> dict[str, Any]:
    refusal = RefusalSchema(code=error.code, message=error.message, status=error.status)
    return AcknowledgementSchema(error=refusal).model_dump(mode="json")


def _parse_request(payload: object) -> NewMessageRequest:
    try:
        return NewMessageRequest.model_validate(payload)
    except ValidationError as error:
        problem = error.errors()[0]
        raise InvalidInputError(f"{'.'.join(map(str, problem['loc'])) or 'payload'}: {problem['msg']}") from error
