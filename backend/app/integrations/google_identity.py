"""Verification of Google ID tokens."""

import asyncio
from dataclasses import dataclass
from typing import Protocol

from google.auth import exceptions, transport
from google.auth.transport import requests
from google.oauth2.id_token import verify_oauth2_token

from app.errors import ApiError

CLOCK_SKEW_SECONDS = 30


class InvalidGoogleTokenError(ApiError):
    status_code = 401
    code = "invalid_google_token"


class GoogleUnavailableError(ApiError):
    status_code = 503
    code = "google_unavailable"


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str
    is_email_verified: bool
    name: str


class GoogleVerifier(Protocol):
    async def verify_token(self, id_token: str) -> GoogleIdentity: ...


class GoogleAuthVerifier:
    def __init__(self, client_ids: list[str], http_request: transport.Request | None = None) -> None:
        self.client_ids = client_ids
        self.http_request = http_request or requests.Request()

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        """Check the signature, issuer and expiry of `id_token`, and that its audience is in `client_ids`."""
        if not self.client_ids:
            raise InvalidGoogleTokenError("GOOGLE_CLIENT_IDS is empty, so no idToken is accepted")
        try:
            claims = await asyncio.to_thread(
                verify_oauth2_token, id_token, self.http_request, self.client_ids, CLOCK_SKEW_SECONDS
            )
        except exceptions.TransportError as error:
            raise GoogleUnavailableError("Google's signing certificates could not be fetched") from error
        except (ValueError, exceptions.GoogleAuthError) as error:
            raise InvalidGoogleTokenError("idToken failed verification") from error
        return GoogleIdentity(
            subject=claims["sub"],
            email=claims.get("email", "").lower(),
            is_email_verified=claims.get("email_verified") is True,
            name=claims.get("name", ""),
        )
