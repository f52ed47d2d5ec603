from pydantic import SecretStr

from app.settings import Settings


class DevSettings(Settings):
    """Defaults that let a fresh clone start. Environment variables and backend/.env override them."""

    database_url: str = "postgresql://localhost:5432/sorrel"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    cors_origins: list[str] = ["*"]  # noqa: RUF012 (pydantic copies the default)
    mail_from: str = "sorrel@example.com"
    address_requests_per_hour: int = 1_000_000
