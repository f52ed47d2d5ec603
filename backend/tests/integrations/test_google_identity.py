"""Runs google-auth on locally signed tokens. A stub transport serves the public key."""

import base64
import json
import time
from unittest.mock import Mock

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth import crypt, exceptions, jwt

from app.integrations.google_identity import (
    GoogleAuthVerifier,
    GoogleIdentity,
    GoogleUnavailableError,
    InvalidGoogleTokenError,
)

CLIENT_IDS = ["ios-client", "android-client"]
KEY_ID = "test-key"


def generate_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def sign_token(private_key, **claims):
    now = int(time.time())
    payload = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_IDS[0],
        "sub": "1234",
        "email": "Ana@Example.com",
        "email_verified": True,
        "name": "Ana",
        "iat": now,
        "exp": now + 3600,
        **claims,
    }
    return jwt.encode(crypt.RSASigner(private_key, KEY_ID), payload).decode()


def build_unsigned_token(header):
    segments = [base64.urlsafe_b64encode(json.dumps(part).encode()).decode() for part in (header, {})]
    return ".".join([*segments, ""])


@pytest.fixture(scope="module")
def private_key():
    return generate_private_key()


@pytest.fixture
def transport(private_key):
    public_key = private_key.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    return Mock(return_value=Mock(status=200, data=json.dumps({KEY_ID: public_key.decode()}).encode()))


@pytest.fixture
def verifier(transport):
    return GoogleAuthVerifier(CLIENT_IDS, transport)


@pytest.mark.parametrize("client_id", CLIENT_IDS)
async def test_valid_token_gives_identity(verifier, private_key, client_id):
    identity = await verifier.verify_token(sign_token(private_key, aud=client_id))

    assert identity == GoogleIdentity("1234", "ana@example.com", is_email_verified=True, name="Ana")


@pytest.mark.parametrize("value", [False, "false", None])
async def test_email_is_unverified_unless_claim_is_true(verifier, private_key, value):
    assert not (await verifier.verify_token(sign_token(private_key, email_verified=value))).is_email_verified


@pytest.mark.parametrize("claims", [{"aud": "other-app"}, {"iss": "https://example.com"}, {"exp": 1}])
async def test_wrong_claim_is_rejected(verifier, private_key, claims):
    with pytest.raises(InvalidGoogleTokenError):
        await verifier.verify_token(sign_token(private_key, **claims))


async def test_signature_of_other_key_is_rejected(verifier):
    with pytest.raises(InvalidGoogleTokenError):
        await verifier.verify_token(sign_token(generate_private_key()))


@pytest.mark.parametrize(
    "token",
    [
        "sandbox:ana@example.com:Ana",
        "é.é.é",
        build_unsigned_token({"alg": "none"}),
        build_unsigned_token({"alg": ["RS256"]}),
        build_unsigned_token({"alg": "RS256", "kid": [KEY_ID]}),
    ],
)
async def test_malformed_token_is_rejected(verifier, token):
    with pytest.raises(InvalidGoogleTokenError):
        await verifier.verify_token(token)


async def test_verifier_without_client_ids_accepts_nothing(transport, private_key):
    with pytest.raises(InvalidGoogleTokenError):
        await GoogleAuthVerifier([], transport).verify_token(sign_token(private_key))


async def test_transport_failure_is_reported_as_unavailable(verifier, transport, private_key):
    transport.side_effect = exceptions.TransportError("timed out")

    with pytest.raises(GoogleUnavailableError):
        await verifier.verify_token(sign_token(private_key))
