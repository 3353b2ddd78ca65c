from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class DatabaseSettings(BaseSettings):
    # A validation error would otherwise print the other settings, secrets included.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, url: str) -> str:
        return make_url(url).set(drivername="postgresql+psycopg").render_as_string(False)


class Settings(DatabaseSettings):
    """Settings of one server process, read from environment variables of the same names."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    app_url: str = "varanda://"
    database_pool_size: int = 10
    redis_url: str | None = None
    trusted_proxy_count: int = 0
    client_rate_limit: str = "30/minute;300/hour"

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")


class ProductionSettings(Settings):
    """Adds the settings from which the production entry builds its adapters."""

    smtp_host: str
    smtp_from: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    storage_directory: Path = Path("var/files")
    payment_gateway: str | None = None
    push_sender: str | None = None
