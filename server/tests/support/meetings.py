from urllib.parse import parse_qs, urlsplit

from tests.support.sockets import EVENT_TIMEOUT_SECONDS, RecordingSocket

ROOM_NAMESPACE = "/room"


def build_source(source_type, entity):
    return {"sourceType": source_type, "sourceId": entity["id"]}


async def request_meeting(user, source, **fields):
    return (await user.client.post("/meetings", json=source | fields)).raise_for_status().json()


def get_link_token(meeting):
    return parse_qs(urlsplit(meeting["joinUrl"]).fragment)["token"][0]


def list_names(roster):
    return [peer["name"] for peer in roster["peers"]]


class RoomSocket(RecordingSocket):
    """Speaks to the server as the room page does."""

    def __init__(self):
        super().__init__()
        self.client.on("*", lambda event, payload: self.queues[event].put_nowait(payload), namespace=ROOM_NAMESPACE)

    async def open(self, url):
        await self.client.connect(url, namespaces=[ROOM_NAMESPACE], transports=["websocket"], wait_timeout=10)

    async def send_request(self, event, body=None):
        return await self.client.call(event, body, namespace=ROOM_NAMESPACE, timeout=EVENT_TIMEOUT_SECONDS)

    async def get_refusal_code(self, event, body=None):
        return (await self.send_request(event, body))["error"]["code"]

    async def send_join(self, meeting, **fields):
        body = {"roomId": meeting["roomId"], "token": get_link_token(meeting), "microphoneOn": True, "cameraOn": True}
        return await self.send_request("join", body | fields)

    async def join(self, meeting, **fields):
        self.joined = (await self.send_join(meeting, **fields))["data"]
        self.meeting = meeting
        self.peer_id = self.joined["peerId"]

    async def get_roster(self):
        return (await self.send_request("heartbeat"))["data"]["roster"]

    async def wait_for_roster(self, predicate):
        while not predicate(roster := await self.receive_event("roster")):
            pass
        return roster

    async def leave(self):
        """Send Socket.IO's DISCONNECT packet. The client's own `disconnect` closes the WebSocket before sending it."""
        await self.client.eio.send(f"1{ROOM_NAMESPACE},")

    async def drop_connection(self):
        """Close the WebSocket without a DISCONNECT packet, as a network change does."""
        await self.client.eio.ws.close()
