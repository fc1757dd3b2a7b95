from collections.abc import Sequence
from uuid import UUID

from skillyard.auth.sessions import Viewer
from skillyard.chat.schemas import ConversationSchema, MessageSchema
from skillyard.core.transaction import Transaction


async def load_conversations(
    transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer
) -> list[ConversationSchema]:
    return []


async def load_messages(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[MessageSchema]:
    return []
