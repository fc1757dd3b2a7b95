from dataclasses import dataclass, field


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


@dataclass
class Mailbox:
    """Stands in for the SMTP server."""

    mails: list[Mail] = field(default_factory=list)

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        self.mails.append(Mail(recipient, subject, body))
