from dev.seed.centre import Centre


async def seed_chat(centre: Centre) -> None:
    pass
