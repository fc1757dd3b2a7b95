"""https://docs.bigbluebutton.org/development/api"""

import hashlib
import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from urllib.parse import urlencode
from uuid import UUID

import httpx
from defusedxml import DefusedXmlException, ElementTree
from pydantic import SecretStr

from skillyard.auth.sessions import Viewer
from skillyard.core.errors import UnavailableError
from skillyard.meetings.providers.interface import MAX_MEETING_DURATION
from skillyard.models.meetings import Meeting

REQUEST_TIMEOUT_SECONDS = 4
MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 64
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f]")

# Loading the root certificates blocks the event loop, so it happens once.
get_ssl_context = cache(httpx.create_ssl_context)


class BigBlueButtonError(UnavailableError):
    code = "meeting_provider_unavailable"


class RoomNotFoundError(BigBlueButtonError):
    pass


@dataclass(frozen=True)
class BigBlueButtonProvider:
    base_url: str
    secret: SecretStr
    logout_url: str

    async def open_room(self, *, room_id: UUID, title: str) -> None:
        name = title if len(title) >= MIN_NAME_LENGTH else f"Meeting {title}"
        parameters = {
            "meetingID": str(room_id),
            "name": name[:MAX_NAME_LENGTH],
            "logoutURL": self.logout_url,
            "duration": str(MAX_MEETING_DURATION // timedelta(minutes=1)),
        }
        await self._call_api("create", parameters)

    async def create_join_url(self, *, meeting: Meeting, viewer: Viewer, audio_only: bool) -> str:
        """No room id is created twice, so the link stops working with its room and needs no `createTime`."""
        parameters = {
            "meetingID": str(meeting.room_id),
            "fullName": viewer.user.display_name,
            "userID": str(viewer.user.id),
            "role": "MODERATOR" if viewer.user.is_employee else "VIEWER",
        }
        return self._build_signed_url("join", parameters)

    async def has_room_ended(self, *, meeting: Meeting) -> bool:
        """`running` is also false until the first person has joined, so only an unknown room counts as ended."""
        try:
            await self._call_api("getMeetingInfo", {"meetingID": str(meeting.room_id)})
        except RoomNotFoundError:
            return True
        return False

    async def close_room(self, *, meeting: Meeting) -> None:
        with suppress(RoomNotFoundError):
            await self._call_api("end", {"meetingID": str(meeting.room_id)})

    def _build_signed_url(self, call_name: str, parameters: dict[str, str]) -> str:
        query = urlencode({name: CONTROL_CHARACTERS.sub(" ", value) for name, value in parameters.items()})
        checksum = hashlib.sha256(f"{call_name}{query}{self.secret.get_secret_value()}".encode()).hexdigest()
        return f"{self.base_url.removesuffix('/api')}/api/{call_name}?{query}&checksum={checksum}"

    async def _call_api(self, call_name: str, parameters: dict[str, str]) -> None:
        try:
            async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, verify=get_ssl_context()) as client:
                response = await client.get(self._build_signed_url(call_name, parameters))
            reply = ElementTree.fromstring(response.content)
        except (httpx.HTTPError, ElementTree.ParseError, DefusedXmlException) as error:
            raise BigBlueButtonError(f"BigBlueButton call {call_name} failed with {type(error).__name__}") from error
        if reply.findtext("returncode") == "SUCCESS":
            return
        message_key = reply.findtext("messageKey")
        error_type = RoomNotFoundError if message_key == "notFound" else BigBlueButtonError
        raise error_type(f"BigBlueButton call {call_name} returned HTTP {response.status_code} with {message_key}")
