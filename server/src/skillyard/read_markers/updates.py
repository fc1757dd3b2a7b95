from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, select

from skillyard.access import require_scope_member
from skillyard.change_log.changes import record_change, record_deletion
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.queries import match_any_id
from skillyard.models.change_log import Collection
from skillyard.models.chat import ConversationMember
from skillyard.models.read_markers import ReadMarker
from skillyard.read_markers.schemas import ReadReceiptSchema
from skillyard.realtime import emit_after_commit


async def save_read_marker(
    transaction: SyncedTransaction, *, user_id: UUID, thread_id: UUID, read_sequence: int = 0, muted: bool | None = None
) -> ReadMarker:
    """Move the read position forward to `read_sequence`, never back, and set `muted` unless it is None."""
    await require_scope_member(transaction, scope_id=thread_id, user_id=user_id)
    marker = await transaction.session.get(ReadMarker, (user_id, thread_id))
    if marker is None:
        marker = ReadMarker(user_id=user_id, thread_id=thread_id, read_sequence=0, muted=False)
        transaction.session.add(marker)

    if muted is not None:
        marker.muted = muted
    if read_sequence > marker.read_sequence:
        # A position beyond the current version would mark future items as read.
        marker.read_sequence = min(read_sequence, transaction.version)
        await _send_read_receipt(transaction, marker=marker)

    record_change(
        transaction, collection=Collection.READ_MARKERS, scope_id=user_id, entity_id=thread_id, announce=False
    )
    emit_after_commit(transaction, event="badge:update", user_ids=[user_id])
    return marker


async def delete_read_markers(transaction: SyncedTransaction, *, thread_id: UUID, user_ids: Iterable[UUID]) -> None:
    """Call this when `user_ids` leave the thread, or with all members when it is deleted."""
    deleted_user_ids = await transaction.session.scalars(
        delete(ReadMarker)
        .where(ReadMarker.thread_id == thread_id, match_any_id(ReadMarker.user_id, user_ids))
        .returning(ReadMarker.user_id)
    )
    for user_id in deleted_user_ids:
        record_deletion(transaction, collection=Collection.READ_MARKERS, scope_id=user_id, entity_id=thread_id)


async def _send_read_receipt(transaction: SyncedTransaction, *, marker: ReadMarker) -> None:
    """Only conversations show their members' positions to each other. Other threads have no conversation members."""
    statement = select(ConversationMember.user_id).where(ConversationMember.conversation_id == marker.thread_id)
    member_ids = list(await transaction.session.scalars(statement))
    if not member_ids:
        return
    record_change(
        transaction,
        collection=Collection.CONVERSATIONS,
        scope_id=marker.thread_id,
        entity_id=marker.thread_id,
        announce=False,
    )
    receipt = ReadReceiptSchema(
        conversation_id=marker.thread_id, user_id=marker.user_id, read_sequence=marker.read_sequence
    )
    emit_after_commit(transaction, event="message:read", user_ids=member_ids, payload=receipt)
