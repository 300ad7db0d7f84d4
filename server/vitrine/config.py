"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, TypeVar

from pydantic import AnyUrl, Field, HttpUrl, PositiveInt, SecretStr, UrlConstraints, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str = Field(min_length=3)
    public_url: HttpUrl

    database_pool_size: PositiveInt = 16
    scheduler_enabled: bool = True
    hourly_codes_per_address: PositiveInt = 5
    hourly_codes_per_ip: PositiveInt = 50
    hourly_codes_by_address: dict[str, PositiveInt] = Field(
        default={}, description="Addresses whose limit differs from hourly_codes_per_address"
    )


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None
