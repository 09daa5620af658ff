"""Settings, read from the environment and from `.env` in the working directory."""

from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlsplit

from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    PositiveInt,
    SecretStr,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MEGABYTE = 1024 * 1024
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


def validate_secure_url(url: str) -> str:
    parts = urlsplit(url)
    is_https = parts.scheme == "https" and bool(parts.hostname)
    is_loopback_http = parts.scheme == "http" and parts.hostname in LOOPBACK_HOSTS
    if not (is_https or is_loopback_http):
        raise ValueError(f"url={url} must use https:// unless its host is a loopback address")
    return url


SecureUrl = Annotated[str, AfterValidator(validate_secure_url)]


class DatabaseSettings(BaseSettings):
    """The settings of commands that use only the database."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: SecureUrl
    media_directory: Path
    cors_origins: Annotated[list[str], NoDecode] = []
    trusted_proxies: Annotated[list[str], NoDecode] = ["127.0.0.1", "::1"]
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    oidc_issuer: SecureUrl
    oidc_client_id: str
    oidc_client_secret: SecretStr | None = None
    oidc_trust_missing_email_verified: bool = False

    smtp_url: SecretStr | None = None
    mail_from: EmailStr | None = Field(default=None, validate_default=True)

    sessions_per_minute: PositiveInt = 120
    visitor_messages_per_minute: PositiveInt = 60
    visitor_uploads_per_minute: PositiveInt = 60
    agent_writes_per_minute: PositiveInt = 600
    visitor_upload_megabytes_per_day: PositiveInt = 500
    store_visitor_upload_megabytes_per_day: PositiveInt = 20 * 1024
    quick_replies_per_agent: PositiveInt = 500

    @field_validator("smtp_url")
    @classmethod
    def validate_smtp_url(cls, url: SecretStr | None) -> SecretStr | None:
        if url is not None:
            parts = urlsplit(url.get_secret_value())
            try:
                is_valid = parts.scheme in ("smtp", "smtps") and parts.hostname and parts.port != 0
            except ValueError:
                is_valid = False
            if not is_valid:
                raise ValueError("must be smtp[s]://[USER:PASSWORD@]HOST[:PORT], percent-encoded")
        return url

    @field_validator("mail_from")
    @classmethod
    def require_mail_from(cls, address: str | None, info: ValidationInfo) -> str | None:
        if address is None and info.data.get("smtp_url"):
            raise ValueError("is required when SMTP_URL is set")
        return address

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @field_validator("cors_origins", "trusted_proxies", mode="before")
    @classmethod
    def split_list(cls, items: str | list[str]) -> list[str]:
        if isinstance(items, str):
            items = items.replace(",", " ").split()
        return [item.rstrip("/") for item in items]
