import email.policy

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class SmtpServer:
    """Listens on `port` inside a `with` block."""

    def __init__(self):
        self.messages = []
        self.port = find_free_port()
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    def __enter__(self):
        self.controller.start()

    def __exit__(self, *_):
        self.controller.stop()
