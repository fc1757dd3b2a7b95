from uuid import uuid4

from skillyard.auth.sessions import Viewer
from skillyard.change_log.transaction import begin_synced_write
from skillyard.chat.messages import send_message
from skillyard.chat.schemas import NewMessageRequest


async def start_direct_chat(user, other_user):
    response = await user.client.post("/conversations/direct", json={"userId": other_user.id})
    return response.raise_for_status().json()["id"]


async def start_group_chat(user, *other_users, title="Exam study circle"):
    body = {"requestId": str(uuid4()), "title": title, "memberIds": [other_user.id for other_user in other_users]}
    return (await user.client.post("/conversations", json=body)).raise_for_status().json()["id"]


def build_message(conversation_id, text="Hello", **fields):
    """Return a `message:send` payload."""
    return {"id": str(uuid4()), "conversationId": conversation_id, "text": text, **fields}


async def create_message(runtime, *, sender, conversation_id, text="Hello", image_ids=()):
    """Send a message without a socket and return it as JSON. Its image URLs are not usable."""
    request = NewMessageRequest.model_validate(build_message(conversation_id, text, imageIds=list(image_ids)))
    async with begin_synced_write(runtime) as transaction:
        message = await send_message(transaction, request=request, sender=Viewer(sender.user, session_id=uuid4()))
    return message.model_dump(mode="json")
