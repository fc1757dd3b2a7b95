from sqlalchemy import update

from dev.seed.centre import Centre
from dev.seed.people import build_email
from dev.users import DEV_PASSWORD, hash_dev_password
from skillyard.models.users import Role, User
from skillyard.privacy.deletion_requests import open_deletion_request
from skillyard.users.creation import NewUser, create_users
from skillyard.users.invitations import invite_users
from skillyard.users.schemas import UpdateUserRequest
from skillyard.users.updates import update_user

DELETION_REQUESTS = [("Marek Horák", -4, "16:20"), ("Hannah Vogel", -1, "10:05")]


async def seed_administration(centre: Centre) -> None:
    async with centre.begin_write(at=centre.get_time(days_from_today=-20, at="11:00")) as transaction:
        [former_trainee] = await create_users(transaction, new_users=[_build_participant("Carla Brenner")])
        await update_user(transaction, user_id=former_trainee.id, changes=UpdateUserRequest(active=False))
        # Everyone who has written in a group or chat has signed in before.
        await transaction.session.execute(
            update(User).where(~User.has_password).values(hashed_password=hash_dev_password(DEV_PASSWORD))
        )

    async with centre.begin_write(at=centre.get_time(days_from_today=-1, at="14:00")) as transaction:
        await invite_users(transaction, new_users=[_build_participant("Dario Esposito")])

    for name, days_from_today, at in DELETION_REQUESTS:
        async with centre.begin_write(at=centre.get_time(days_from_today=days_from_today, at=at)) as transaction:
            await open_deletion_request(transaction, user_id=centre.users[name].id)


def _build_participant(display_name: str) -> NewUser:
    return NewUser(email=build_email(display_name), display_name=display_name, role=Role.PARTICIPANT)
