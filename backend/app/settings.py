"""Configuration from environment variables and backend/.env. docs/deployment.md describes each one."""

from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

BACKEND_DIRECTORY = Path(__file__).parents[1]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=BACKEND_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str
    database_pool_size: int = 10
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str | None = None
    cors_origins: list[str] = []
    google_client_ids: list[str] = []
    media_directory: Path = BACKEND_DIRECTORY / "media"
    venues_file: Path | None = None

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_starttls: bool = True
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: str = ""

    address_requests_per_hour: int = 60

    @field_validator("database_url")
    @classmethod
    def set_psycopg_driver(cls, database_url: str) -> str:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)
