"""Password hashing, session tokens and keyed digests."""

import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from functools import cache
from uuid import UUID

import jwt
from passlib.context import CryptContext
from pydantic import SecretStr

from app.errors import UnauthorizedError
from app.settings import Settings

TOKEN_ALGORITHM = "HS256"
# Bounds the memory and CPU that a burst of sign-ins can take.
HASHING_THREAD_COUNT = 2

# Argon2id with the OWASP Password Storage Cheat Sheet's parameters: 19 MiB, 2 passes, 1 lane.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)
hashing_executor = ThreadPoolExecutor(max_workers=HASHING_THREAD_COUNT, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(hashing_executor.submit(password_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None takes as long as a real one, so timing does not reveal accounts."""
    return await asyncio.wrap_future(
        hashing_executor.submit(password_context.verify, password, password_hash)
    )


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, user_id: UUID, auth_session_id: UUID, expires_at: datetime) -> str:
    claims = {"sub": str(user_id), "sid": str(auth_session_id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


def decode_auth_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings.secret_key), [TOKEN_ALGORITHM], {"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"token is invalid: {error}") from error
    return UUID(claims["sid"])


def calculate_keyed_digest(settings: Settings, message: str) -> str:
    return hmac.new(settings.secret_key.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
