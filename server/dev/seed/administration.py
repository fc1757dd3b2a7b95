from dev.seed.centre import Centre


async def seed_administration(centre: Centre) -> None:
    pass
