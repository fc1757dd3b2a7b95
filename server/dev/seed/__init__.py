"""A believable centre, dated relative to today."""

from sqlalchemy import exists, select

from dev.mailbox import Mailbox
from dev.seed.administration import seed_administration
from dev.seed.appointments import seed_appointments
from dev.seed.centre import Centre
from dev.seed.chat import seed_chat
from dev.seed.groups import seed_groups
from dev.seed.news import seed_news
from dev.seed.people import seed_people
from skillyard.core.clock import get_system_time
from skillyard.core.runtime import Gateways
from skillyard.core.settings import Settings
from skillyard.core.transaction import begin_read
from skillyard.main.application import create_runtime
from skillyard.models.users import User


async def seed_empty_database(settings: Settings, mailbox: Mailbox) -> None:
    runtime = create_runtime(settings, Gateways(clock=get_system_time, mail_sender=mailbox))
    async with begin_read(runtime) as transaction:
        has_users = await transaction.session.scalar(select(exists().select_from(User)))
    if not has_users:
        centre = Centre(runtime)
        for seed in (seed_people, seed_groups, seed_appointments, seed_news, seed_chat, seed_administration):
            await seed(centre)
    await runtime.database.close()
