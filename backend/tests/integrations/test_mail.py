import asyncio
import base64
from dataclasses import replace

import pytest
from pydantic import SecretStr

from app.integrations.mail import MailDeliveryError, MailMessage, SmtpMailer
from tests.integrations.smtp_server import RecordingSmtpServer

MESSAGE = MailMessage("ana@example.com", subject="123456 es tu código", body="¡Hola! Tu código: 123456")


@pytest.fixture
def smtp_server():
    return RecordingSmtpServer()


@pytest.fixture
async def mail_settings(settings, smtp_server):
    listener = await asyncio.start_server(smtp_server.handle_connection, "127.0.0.1", 0)
    host, port = listener.sockets[0].getsockname()
    yield settings.model_copy(
        update={
            "mail_server": host,
            "mail_port": port,
            "mail_starttls": False,
            "mail_username": "",
            "mail_from": "hello@example.com",
        }
    )
    listener.close()


async def test_envelope_names_sender_and_recipient(mail_settings, smtp_server):
    await SmtpMailer(mail_settings).send_message(MESSAGE)

    assert smtp_server.commands[1:3] == ["MAIL FROM:<hello@example.com>", "RCPT TO:<ana@example.com>"]


async def test_non_ascii_message_arrives_intact(mail_settings, smtp_server):
    await SmtpMailer(mail_settings).send_message(MESSAGE)

    [message] = smtp_server.messages
    assert MailMessage(message["To"], message["Subject"], message.get_body().get_content()) == MESSAGE


async def test_credentials_are_sent_when_configured(mail_settings, smtp_server):
    mail_settings.mail_username = "sorrel"
    mail_settings.mail_password = SecretStr("secret")

    await SmtpMailer(mail_settings).send_message(MESSAGE)

    assert base64.b64decode(smtp_server.commands[1].removeprefix("AUTH PLAIN ")) == b"\0sorrel\0secret"


async def test_server_without_required_starttls_gets_no_message(mail_settings, smtp_server):
    mail_settings.mail_starttls = True

    with pytest.raises(MailDeliveryError):
        await SmtpMailer(mail_settings).send_message(MESSAGE)

    assert smtp_server.messages == []


@pytest.mark.parametrize("command", ["MAIL", "RCPT", "DATA"])
async def test_refusal_raises_delivery_error(mail_settings, smtp_server, command):
    smtp_server.replies[command] = "550 Refused"

    with pytest.raises(MailDeliveryError):
        await SmtpMailer(mail_settings).send_message(MESSAGE)


async def test_non_ascii_address_without_smtputf8_raises_delivery_error(mail_settings):
    with pytest.raises(MailDeliveryError):
        await SmtpMailer(mail_settings).send_message(replace(MESSAGE, recipient="josé@example.com"))
