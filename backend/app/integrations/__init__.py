"""Interfaces to the world outside the server. Only entry points choose their implementations."""

from dataclasses import dataclass

from app.integrations.google_identity import GoogleVerifier
from app.integrations.mail import Mailer
from app.integrations.media_storage import MediaStorage
from app.integrations.receipts import ReceiptVerifier
from app.integrations.task_queue import TaskQueue


@dataclass(frozen=True)
class Integrations:
    google_verifier: GoogleVerifier
    mailer: Mailer
    media_storage: MediaStorage
    receipt_verifier: ReceiptVerifier
    task_queue: TaskQueue
