async def test_synced_data_must_not_be_stored(participant):
    response = await participant.client.get("/sync")

    assert response.headers["cache-control"] == "no-store"


async def test_route_keeps_its_own_cache_control(participant, anonymous_client):
    feed_url = (await participant.client.get("/calendar-link")).json()["url"]

    response = await anonymous_client.get(feed_url)

    assert response.headers["cache-control"] == "private, no-cache"
