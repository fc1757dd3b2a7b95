import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from skillyard.core.transaction import begin_write
from skillyard.mail.jobs import delete_expired_mail, send_queued_mail
from skillyard.mail.queue import queue_mail
from skillyard.mail.smtp import SmtpMailSender
from tests.support.smtp import SmtpServer


@pytest.fixture
def smtp_server():
    return SmtpServer()


@pytest.fixture
def smtp_runtime(runtime, smtp_server):
    smtp_settings = {"smtp_host": "127.0.0.1", "smtp_port": smtp_server.port, "smtp_security": "none"}
    sender = SmtpMailSender(runtime.settings.model_copy(update=smtp_settings))
    return replace(runtime, gateways=replace(runtime.gateways, mail_sender=sender))


async def queue_test_mail(runtime, *, subject="Changed: Löten", body="10:00 → 11:00"):
    async with begin_write(runtime) as transaction:
        queue_mail(transaction, user_id=None, recipient="amira@example.org", subject=subject, body=body)


async def test_mail_arrives_over_smtp(smtp_runtime, smtp_server):
    await queue_test_mail(smtp_runtime)

    with smtp_server:
        await send_queued_mail(smtp_runtime)

    [message] = smtp_server.messages
    assert message["To"].addresses[0].addr_spec == "amira@example.org"
    assert (message["Subject"], message.get_body().get_content()) == ("Changed: Löten", "10:00 → 11:00")


async def test_line_break_in_a_subject_adds_no_header(smtp_runtime, smtp_server):
    await queue_test_mail(smtp_runtime, subject="Exam\r\nBcc: other@example.org")

    with smtp_server:
        await send_queued_mail(smtp_runtime)

    assert smtp_server.messages[0]["Subject"] == "Exam Bcc: other@example.org"


async def test_mail_is_sent_after_an_smtp_outage(smtp_runtime, smtp_server, clock):
    await queue_test_mail(smtp_runtime)
    await send_queued_mail(smtp_runtime)

    clock.advance(timedelta(seconds=15))
    with smtp_server:
        await send_queued_mail(smtp_runtime)

    assert len(smtp_server.messages) == 1


async def test_parallel_jobs_send_each_mail_once(runtime, mailbox):
    for index in range(10):
        await queue_test_mail(runtime, subject=str(index))

    await asyncio.gather(send_queued_mail(runtime), send_queued_mail(runtime))

    assert sorted(mail.subject for mail in mailbox.mails) == [str(index) for index in range(10)]


async def test_mail_is_dropped_after_a_week(runtime, clock, deliver_mail):
    await queue_test_mail(runtime)

    clock.advance(timedelta(days=8))
    await delete_expired_mail(runtime)

    assert await deliver_mail() == []
