"""Configuration read from environment variables."""

import re
from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

from pydantic import Field, HttpUrl, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
DATABASE_URL_PATTERN = re.compile(r"postgres(ql)?(\+\w+)?://")
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


def is_secure_url(url: str) -> bool:
    """Return whether requests to `url` are encrypted or stay on this host."""
    parts = urlsplit(url)
    return parts.scheme == "https" or (parts.scheme == "http" and parts.hostname in LOOPBACK_HOSTS)


class StorageSettings(BaseSettings):
    """Settings of the command line, the worker and the migrations. None of them is required."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = "postgresql://localhost:5432/clearway"
    data_directory: Path = Path(__file__).resolve().parents[1] / "data"
    celery_broker_url: str | None = None
    map_time_zone: ZoneInfo = ZoneInfo("Europe/London")
    share_event_retention_days: PositiveInt = 90

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: str) -> str:
        if not DATABASE_URL_PATTERN.match(url):
            raise ValueError("must have the form postgresql://USER:PASSWORD@HOST:PORT/NAME")
        return url


class Settings(StorageSettings):
    """Settings of an API process. A field without a default must be set for it to start."""

    secret_key: Annotated[SecretStr, Field(min_length=MIN_SECRET_KEY_LENGTH)]
    public_url: HttpUrl

    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    sso_redirect_uris: list[str] = ["uk.clearway.app://sso"]

    sign_in_codes_per_address_per_hour: PositiveInt = 10
    # A whole station signs in from one NAT address at the start of a shift.
    sign_in_requests_per_client_per_hour: PositiveInt = 1_000
    requests_per_user_per_minute: PositiveInt = 1_200
    max_pending_requests: PositiveInt = 1_000

    @property
    def uses_https(self) -> bool:
        return self.public_url.scheme == "https"

    def get_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


class ProductionSettings(Settings):
    @field_validator("public_url")
    @classmethod
    def check_public_url(cls, url: HttpUrl) -> HttpUrl:
        if not is_secure_url(str(url)):
            raise ValueError("must be an https:// URL, since it receives tokens and cookies")
        return url
