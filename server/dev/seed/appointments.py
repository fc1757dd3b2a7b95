from dev.seed.centre import Centre


async def seed_appointments(centre: Centre) -> None:
    pass
