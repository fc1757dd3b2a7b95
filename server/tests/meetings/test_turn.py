from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from pydantic import SecretStr

from skillyard.meetings.room.turn import create_ice_servers

TURN_URLS = ["turn:turn.centre.example:3478", "turns:turn.centre.example:443"]


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"turn_url": ",".join(TURN_URLS), "turn_secret": SecretStr("coturn-secret")})


def test_credential_is_the_hmac_of_expiry_and_peer(settings):
    [server] = create_ice_servers(settings, peer_id=UUID(int=7), now=datetime(2027, 1, 11, 8, tzinfo=UTC))

    assert server.username == "1799658000:00000000-0000-0000-0000-000000000007"
    # printf %s "$username" | openssl dgst -sha1 -hmac coturn-secret -binary | base64
    assert server.credential == "v8pRMEqDDsy30JsoRImYH+va2sA="


def test_no_server_is_named_by_default(settings, clock):
    settings = settings.model_copy(update={"turn_url": None, "turn_secret": None})

    assert create_ice_servers(settings, peer_id=UUID(int=7), now=clock()) == []


async def test_join_names_every_configured_url(moderator):
    assert [server["urls"] for server in moderator.joined["iceServers"]] == [TURN_URLS]


async def test_heartbeat_renews_the_credentials(clock, moderator):
    clock.advance(timedelta(minutes=50))

    [server] = (await moderator.send_request("heartbeat"))["data"]["iceServers"]

    assert int(server["username"].split(":")[0]) == (clock() + timedelta(hours=1)).timestamp()
