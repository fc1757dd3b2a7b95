from urllib.parse import urlsplit

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from skillyard.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self.settings
        configuration = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_FROM=settings.mail_from or f"skillyard@{urlsplit(settings.public_url).hostname}",
            MAIL_FROM_NAME="Skillyard",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
        message = MessageSchema(
            recipients=[NameEmail("", recipient)], subject=subject, body=body, subtype=MessageType.plain
        )
        await FastMail(configuration).send_message(message)
