import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, NoReturn

import typer
from pydantic import BaseModel, Field, ValidationError
from sqlalchemy.exc import DBAPIError

from skillyard.auth.passwords import hash_password
from skillyard.auth.schemas import NewPassword
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.clock import get_system_time
from skillyard.core.errors import ApplicationError
from skillyard.core.runtime import Gateways, Runtime
from skillyard.core.schemas import EmailAddress
from skillyard.core.settings import DatabaseSettings, Settings
from skillyard.mail.smtp import SmtpMailSender
from skillyard.main.application import create_app, create_runtime
from skillyard.main.logging import configure_logging
from skillyard.main.migrations import is_database_migrated, migrate_database
from skillyard.main.server import create_http_server
from skillyard.models.users import Role
from skillyard.users.creation import NewUser, create_users

app = typer.Typer(help="Skillyard's server. Settings come from environment variables.", add_completion=False)


class AdminArguments(BaseModel):
    email: EmailAddress
    name: str = Field(min_length=1, max_length=60)
    password: NewPassword


@app.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the tables in DATABASE_URL."""
    with report_errors():
        migrate_database(DatabaseSettings().database_url)
    typer.echo("The database is up to date.")


@app.command("create-admin")
def create_admin(
    email: Annotated[str, typer.Option(prompt="E-mail")],
    name: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create an administrator, who creates every other account in the app."""
    with report_errors():
        arguments = AdminArguments(email=email, name=name.strip(), password=password)
        settings = load_production_settings()
        asyncio.run(store_admin(create_runtime(settings, create_gateways(settings)), arguments))
    typer.echo(f"Created the administrator {arguments.email}.")


@app.command("serve")
def run_server() -> None:
    """Serve the API, Socket.IO and the background jobs on HOST and PORT."""
    with report_errors():
        settings = load_production_settings()
        settings.image_directory.mkdir(parents=True, exist_ok=True)
    configure_logging()
    create_http_server(create_app(settings, create_gateways(settings)).asgi_app, settings).run()


def load_production_settings() -> Settings:
    settings = Settings()
    if not settings.public_url.startswith("https://"):
        exit_with_error(f"PUBLIC_URL must start with https://, but it is {settings.public_url}")
    if not is_database_migrated(settings.database_url):
        exit_with_error("The database is not up to date. Run `skillyard migrate` first.")
    return settings


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(clock=get_system_time, mail_sender=SmtpMailSender(settings))


async def store_admin(runtime: Runtime, arguments: AdminArguments) -> None:
    hashed_password = await hash_password(arguments.password)
    admin = NewUser(
        email=arguments.email, display_name=arguments.name, role=Role.ADMIN, hashed_password=hashed_password
    )
    try:
        async with begin_synced_write(runtime) as transaction:
            await create_users(transaction, new_users=[admin])
    finally:
        await runtime.database.close()


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn the errors that an operator can fix into one line each."""
    try:
        yield
    except ValidationError as error:
        problems = [[*(str(name).upper() for name in problem["loc"]), problem["msg"]] for problem in error.errors()]
        exit_with_error("\n".join(": ".join(problem) for problem in problems))
    except ApplicationError as error:
        exit_with_error(error.message)
    except DBAPIError as error:
        exit_with_error(f"Cannot use DATABASE_URL: {error.orig}")
    except OSError as error:
        exit_with_error(f"Cannot use DATABASE_URL or IMAGE_DIRECTORY: {error!r}")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
