"""Verification of store purchase receipts."""

from datetime import datetime
from typing import Protocol
from uuid import UUID

from app.errors import ApiError


class InvalidReceiptError(ApiError):
    code = "invalid_receipt"


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str, user_id: UUID) -> datetime:
        """Return the expiry of the subscription that `receipt` proves for `user_id`."""


class RejectingReceiptVerifier:
    """The verifier of a build without a store binding: no client can make itself a subscriber."""

    async def verify_receipt(self, receipt: str, user_id: UUID) -> datetime:
        raise InvalidReceiptError("no store is configured to verify receipts")
