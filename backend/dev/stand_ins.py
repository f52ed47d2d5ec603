"""Replacements for the integrations that need the internet or a store."""

from datetime import datetime, timedelta
from pathlib import Path
from urllib.parse import quote
from uuid import UUID

from app import clock
from app.integrations.google_identity import GoogleIdentity, InvalidGoogleTokenError
from app.integrations.mail import MailMessage
from app.integrations.receipts import InvalidReceiptError

SANDBOX_SUBSCRIPTION_DAYS = {"sandbox:monthly": 30, "sandbox:yearly": 365}


class SandboxReceiptVerifier:
    async def verify_receipt(self, receipt: str, user_id: UUID) -> datetime:
        if receipt not in SANDBOX_SUBSCRIPTION_DAYS:
            raise InvalidReceiptError(f"receipt must be one of {list(SANDBOX_SUBSCRIPTION_DAYS)}")
        return clock.get_now() + timedelta(days=SANDBOX_SUBSCRIPTION_DAYS[receipt])


class SandboxGoogleVerifier:
    async def verify_token(self, id_token: str) -> GoogleIdentity:
        match id_token.split(":"):
            case ["sandbox", email, name]:
                return GoogleIdentity(
                    subject=email.lower(), email=email.lower(), is_email_verified=True, name=name
                )
            case _:
                raise InvalidGoogleTokenError("idToken must have the form sandbox:<email>:<name>")


class ConsoleMailer:
    """Prints each message, and keeps each recipient's latest one in `output_directory` for tests."""

    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def send_message(self, message: MailMessage) -> None:
        text = f"To: {message.recipient}\nSubject: {message.subject}\n\n{message.body}"
        print(text, flush=True)
        self.output_directory.mkdir(parents=True, exist_ok=True)
        (self.output_directory / f"{quote(message.recipient, safe='@')}.txt").write_text(
            text, encoding="utf-8"
        )
