"""Outgoing e-mail."""

from dataclasses import dataclass
from typing import Protocol

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from app.settings import Settings

IMPLICIT_TLS_PORT = 465


class MailDeliveryError(Exception):
    pass


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_message(self, message: MailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        has_implicit_tls = settings.mail_port == IMPLICIT_TLS_PORT
        self.client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.mail_server,
                MAIL_PORT=settings.mail_port,
                MAIL_SSL_TLS=has_implicit_tls,
                MAIL_STARTTLS=settings.mail_starttls and not has_implicit_tls,
                MAIL_USERNAME=settings.mail_username,
                MAIL_PASSWORD=settings.mail_password,
                USE_CREDENTIALS=bool(settings.mail_username),
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Sorrel",
            )
        )

    async def send_message(self, message: MailMessage) -> None:
        schema = MessageSchema(
            recipients=[NameEmail(name="", email=message.recipient)],
            subject=message.subject,
            body=message.body,
            subtype=MessageType.plain,
        )
        try:
            await self.client.send_message(schema)
        except (ConnectionErrors, SMTPException) as error:
            raise MailDeliveryError(f"the SMTP server did not accept the message: {error}") from error
