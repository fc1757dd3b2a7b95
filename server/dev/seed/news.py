from dev.seed.centre import Centre


async def seed_news(centre: Centre) -> None:
    pass
