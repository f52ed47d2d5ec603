"""Configuration from environment variables and backend/.env. docs/deployment.md describes each one."""

import sys
from pathlib import Path
from typing import NoReturn

from pydantic import EmailStr, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

BACKEND_DIRECTORY = Path(__file__).parents[1]
# With `--workers`, uvicorn stops on this exit code. It restarts a process that exits with any other.
STARTUP_FAILURE_EXIT_CODE = 3


class DatabaseSettings(BaseSettings):
    """All that the `alembic` command needs."""

    model_config = SettingsConfigDict(
        env_file=BACKEND_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str

    @field_validator("database_url")
    @classmethod
    def set_psycopg_driver(cls, database_url: str) -> str:
        try:
            url = make_url(database_url).set(drivername="postgresql+psycopg")
        except (ArgumentError, ValueError) as error:
            raise ValueError("must have the form postgresql://user:password@host:5432/name") from error
        return url.render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str | None = Field(default=None, pattern="^rediss?://")
    cors_origins: list[str] = []
    google_client_ids: list[str] = []
    media_directory: Path = BACKEND_DIRECTORY / "media"
    venues_file: Path | None = None

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_starttls: bool = True
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    address_requests_per_hour: int = 60


def abort_startup(message: str) -> NoReturn:
    sys.stderr.write(f"{message}\n")
    sys.exit(STARTUP_FAILURE_EXIT_CODE)


def load_settings(settings_class: type[Settings]) -> Settings:
    """Return the settings, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        cause = "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
    except SettingsError as error:
        cause = f"{error}: a list must be a JSON array"
    abort_startup(f"Invalid settings in the environment or backend/.env ({cause})")
