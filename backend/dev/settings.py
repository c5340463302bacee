from pathlib import Path

from pydantic import SecretStr

from harbour_jam.core.settings import Settings


class DevSettings(Settings):
    """The release settings with defaults for a local machine."""

    database_url: str = "postgresql://localhost/harbour_jam_dev"
    redis_url: str = "redis://localhost:6379/0"
    token_secret: SecretStr = SecretStr("for-development-only-0123456789-abcdef")
    public_url: str = "http://localhost:8000"
    support_email: str = "support@example.com"
    cors_origins: list[str] = ["*"]
    smtp_port: int = 8025
    # Holds the uploaded images and the state of the fake payment gateway.
    state_directory: Path = Path(__file__).parents[1] / ".dev"
