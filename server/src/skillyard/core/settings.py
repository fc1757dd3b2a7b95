from pathlib import Path
from typing import Annotated, Literal, Self
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, EmailStr, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings

BaseUrl = Annotated[str, Field(pattern=r"^https?://[^\s/]+"), AfterValidator(lambda url: url.rstrip("/"))]


class DatabaseSettings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    time_zone: ZoneInfo
    image_directory: Path

    host: str = "127.0.0.1"
    port: int = 8000
    redis_url: str | None = None

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None

    bigbluebutton_url: BaseUrl | None = None
    bigbluebutton_secret: SecretStr | None = None
    turn_url: str | None = Field(None, pattern=r"^turns?:[^\s,]+(,\s*turns?:[^\s,]+)*$")
    turn_secret: SecretStr | None = None

    @model_validator(mode="after")
    def require_secret_with_url(self) -> Self:
        if bool(self.bigbluebutton_url) != bool(self.bigbluebutton_secret):
            raise ValueError("BIGBLUEBUTTON_URL and BIGBLUEBUTTON_SECRET must be set together")
        if bool(self.turn_url) != bool(self.turn_secret):
            raise ValueError("TURN_URL and TURN_SECRET must be set together")
        return self
