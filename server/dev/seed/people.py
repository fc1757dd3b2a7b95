import json
import unicodedata
from pathlib import Path

from dev.seed.centre import Centre
from dev.users import hash_dev_password
from skillyard.models.users import Role
from skillyard.users.creation import NewUser, create_users

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"

ELECTRONICS_CLASS = [
    "Amira Yilmaz",
    "Jonas Novak",
    "Priya Shah",
    "Daniel Kovac",
    "Zoë Müller",
    "Mateo Álvarez",
    "Fatima Rahimi",
    "Noah Becker",
    "Oksana Melnyk",
    "Luca Romano",
    "Hannah Vogel",
    "Emre Çelik",
    "Chloé Martin",
    "Kwame Mensah",
    "Mia Schäfer",
    "Tomasz Wójcik",
]
MECHATRONICS_CLASS = [
    "Elif Kaya",
    "Ben Hartmann",
    "Sofia Petrova",
    "Yusuf Demir",
    "Linh Nguyen",
    "Felix Brauer",
    "Aaliyah Osei",
    "Marek Horák",
]
TRAINERS = ["Tobias Brandt", "Ingrid Sommer", "Karim Mansour"]


async def seed_people(centre: Centre) -> None:
    """Create the test logins, and further people who have no password."""
    new_users = {
        name: NewUser(email=build_email(name), display_name=name, role=role)
        for role, names in [(Role.PARTICIPANT, ELECTRONICS_CLASS + MECHATRONICS_CLASS), (Role.EMPLOYEE, TRAINERS)]
        for name in names
    }
    for account in json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8")):
        new_users[account["displayName"]] = NewUser(
            email=account["email"],
            display_name=account["displayName"],
            role=Role(account["role"]),
            hashed_password=hash_dev_password(account["password"]),
        )
    async with centre.begin_write(at=centre.get_time(days_from_today=-50, at="09:00")) as transaction:
        users = await create_users(transaction, new_users=list(new_users.values()))
    centre.users.update({user.display_name: user for user in users})


def build_email(display_name: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", display_name).encode("ascii", "ignore").decode()
    return f"{ascii_name.lower().replace(' ', '.')}@example.org"
