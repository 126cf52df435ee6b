"""Every environment variable that the server reads. docs/configuration.md describes them."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import EmailStr, HttpUrl, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: PositiveInt = 10
    secret_key: SecretStr
    public_url: str = "http://localhost:8000"
    attachment_directory: Path = Path("attachments")
    attachment_quota_bytes: PositiveInt = 2 * 1024**3
    font_directory: Path | None = None
    cors_origins: Annotated[list[str], NoDecode] = []
    celery_broker_url: SecretStr | None = None

    smtp_host: str = "localhost"
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr = "no-reply@example.com"

    payment_gateway_url: str | None = None
    payment_gateway_key: SecretStr | None = None
    catalog_feed_url: str | None = None

    login_limit_per_email: PositiveInt = 10
    login_limit_per_address: PositiveInt = 100
    registration_limit_per_address: PositiveInt = 100
    password_reset_limit_per_email: PositiveInt = 3
    password_reset_limit_per_address: PositiveInt = 30
    assistant_limit_per_user: PositiveInt = 30
    assistant_limit_per_address: PositiveInt = 300

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("postgresql:", "postgresql+", "postgres:")):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return url

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url", "payment_gateway_url")
    @classmethod
    def normalize_base_url(cls, url: str | None) -> str | None:
        return None if url is None else str(HttpUrl(url)).rstrip("/")

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, origins: str | list[str]) -> list[str]:
        if isinstance(origins, list):
            return origins
        return [origin.strip() for origin in origins.split(",") if origin.strip()]

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url.get_secret_value()).set(drivername="postgresql+psycopg")


@cache
def get_settings() -> Settings:
    return Settings()
