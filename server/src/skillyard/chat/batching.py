import asyncio

from skillyard.change_log.transaction import begin_synced_write
from skillyard.chat.schemas import MessageSchema
from skillyard.chat.sending import Submission, send_messages
from skillyard.core.errors import ApplicationError
from skillyard.core.runtime import Runtime

MAX_BATCH_SIZE = 50

Batch = list[tuple[Submission, asyncio.Future[MessageSchema]]]


class MessageBatcher:
    """Group commit: the messages that arrive during one transaction share the next, and so one turn at the lock."""

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.waiting: Batch = []
        self.worker: asyncio.Task[None] | None = None

    async def send_message(self, submission: Submission) -> MessageSchema:
        """Return the message once it is committed."""
        outcome: asyncio.Future[MessageSchema] = asyncio.get_running_loop().create_future()
        self.waiting.append((submission, outcome))
        if self.worker is None or self.worker.done():
            self.worker = asyncio.create_task(self._send_waiting_messages())
        # A cancelled caller must not cancel `outcome`, which the worker will still set.
        return await asyncio.shield(outcome)

    async def _send_waiting_messages(self) -> None:
        while self.waiting:
            batch, self.waiting = self.waiting[:MAX_BATCH_SIZE], self.waiting[MAX_BATCH_SIZE:]
            await self._send_batch(batch)

    async def _send_batch(self, batch: Batch) -> None:
        try:
            async with begin_synced_write(self.runtime) as transaction:
                messages = await send_messages(transaction, submissions=[submission for submission, _ in batch])
        except Exception as error:
            if isinstance(error, ApplicationError) and len(batch) > 1:
                # The refusal concerns one message. The others succeed in transactions of their own.
                for item in batch:
                    await self._send_batch([item])
            else:
                for _, outcome in batch:
                    outcome.set_exception(error)
        else:
            for (_, outcome), message in zip(batch, messages, strict=True):
                outcome.set_result(message)
