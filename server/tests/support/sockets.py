import asyncio
from collections import defaultdict

import socketio

EVENT_TIMEOUT_SECONDS = 10


class RecordingSocket:
    """A Socket.IO client that queues every event it receives."""

    def __init__(self, **client_options):
        self.client = socketio.AsyncClient(reconnection=False, **client_options)
        self.queues = defaultdict(asyncio.Queue)
        self.client.on("*", lambda event, payload=None: self.queues[event].put_nowait(payload))
        self.client.on("disconnect", lambda reason: self.queues["disconnect"].put_nowait(reason))

    async def connect(self, url, *, token):
        await self.client.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=10)

    async def receive_event(self, event):
        return await asyncio.wait_for(self.queues[event].get(), EVENT_TIMEOUT_SECONDS)

    def count_events(self, event):
        """Count the queued events. To prove an absence, first receive an event that was emitted later."""
        return self.queues[event].qsize()
