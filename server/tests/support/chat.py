from uuid import uuid4

from skillyard.auth.sessions import Viewer
from skillyard.change_log.transaction import begin_synced_write
from skillyard.chat.schemas import NewMessageRequest
from skillyard.chat.sending import Submission, send_messages


async def start_direct_chat(user, other_user):
    response = await user.client.post("/conversations/direct", json={"userId": other_user.id})
    return response.raise_for_status().json()["id"]


async def start_group_chat(user, *other_users, title="Exam study circle"):
    body = {"requestId": str(uuid4()), "title": title, "memberIds": [other_user.id for other_user in other_users]}
    return (await user.client.post("/conversations", json=body)).raise_for_status().json()["id"]


def build_message(conversation_id, text="Hello", **fields):
    """Return a `message:send` payload."""
    return {"id": str(uuid4()), "conversationId": conversation_id, "text": text, **fields}


def build_submission(sender, payload):
    return Submission(NewMessageRequest.model_validate(payload), Viewer(sender.user, session_id=uuid4()))


async def create_message(runtime, *, sender, conversation_id, text="Hello", image_ids=()):
    """Send a message without a socket and return it as JSON. Its image URLs are not usable."""
    submission = build_submission(sender, build_message(conversation_id, text, imageIds=list(image_ids)))
    async with begin_synced_write(runtime) as transaction:
        [message] = await send_messages(transaction, submissions=[submission])
    return message.model_dump(mode="json")
