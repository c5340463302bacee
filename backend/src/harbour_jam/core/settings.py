from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_TOKEN_SECRET_BYTES = 32
MIN_TOKEN_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations and server commands need."""

    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    redis_url: str
    token_secret: SecretStr
    public_url: str
    support_email: str
    cors_origins: list[str] = []

    @field_validator("token_secret")
    @classmethod
    def require_strong_token_secret(cls, token_secret: SecretStr) -> SecretStr:
        value = token_secret.get_secret_value()
        if (
            len(value.encode()) < MIN_TOKEN_SECRET_BYTES
            or len(set(value)) < MIN_TOKEN_SECRET_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"TOKEN_SECRET must be at least {MIN_TOKEN_SECRET_BYTES} random bytes; "
                "generate one with `openssl rand -hex 32`"
            )
        return token_secret
