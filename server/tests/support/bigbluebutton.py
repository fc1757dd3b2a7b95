"""A fake BigBlueButton server, built from its API reference and the message keys in its source."""

import hashlib
import re
from dataclasses import dataclass, field

from aiohttp import web

SECRET = "639259d4-9dd8-4b25-bf01-95f9567eaf4b"
HASH_NAMES_BY_LENGTH = {40: "sha1", 64: "sha256", 96: "sha384", 128: "sha512"}


@dataclass
class Room:
    parameters: dict
    attendees: list = field(default_factory=list)


def build_reply(returncode, **fields):
    elements = "".join(f"<{name}>{value}</{name}>" for name, value in {"returncode": returncode, **fields}.items())
    return web.Response(text=f"<response>{elements}</response>", content_type="text/xml")


def build_failure(message_key, message):
    return build_reply("FAILED", messageKey=message_key, message=message)


def has_valid_checksum(call_name, raw_query, secret):
    query, _, checksum = raw_query.rpartition("&checksum=")
    hash_name = HASH_NAMES_BY_LENGTH.get(len(checksum))
    return bool(hash_name) and hashlib.new(hash_name, f"{call_name}{query}{secret}".encode()).hexdigest() == checksum


class FakeBigBlueButton:
    def __init__(self):
        self.secret = SECRET
        self.is_down = False
        self.rooms = {}
        self.application = web.Application()
        self.application.router.add_get("/bigbluebutton/api/{call_name}", self.handle_call)

    async def handle_call(self, request):
        if self.is_down:
            return web.Response(status=502, text="<html><body><h1>502 Bad Gateway</h1><hr></body></html>")
        call_name, parameters = request.match_info["call_name"], dict(request.query)
        if not has_valid_checksum(call_name, request.raw_path.partition("?")[2], self.secret):
            return build_failure("checksumError", "Checksums do not match")
        if any(re.search(r"[\x00-\x1f]", value) for value in parameters.values()):
            return build_failure("validationError", "A string must not contain control characters")
        if call_name == "create":
            return self.create_room(parameters)

        room = self.rooms.get(parameters["meetingID"])
        if room is None:
            return build_failure("notFound", "A meeting with that ID does not exist")
        if call_name == "join":
            room.attendees.append(parameters)
        elif call_name == "end":
            del self.rooms[parameters["meetingID"]]
            return build_reply("SUCCESS", messageKey="sentEndMeetingRequest")
        return build_reply("SUCCESS", running=str(bool(room.attendees)).lower())

    def create_room(self, parameters):
        if not 2 <= len(parameters["name"]) <= 64:
            return build_failure("sizeError", "Meeting name must be between 2 and 64 characters")
        self.rooms.setdefault(parameters["meetingID"], Room(parameters))
        return build_reply("SUCCESS", meetingID=parameters["meetingID"], createTime=1799654400000)
