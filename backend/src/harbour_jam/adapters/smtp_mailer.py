import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from harbour_jam.gateways.mailer import Email, MailerError

SMTP_TIMEOUT_SEC = 10


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    sender: str
    username: str | None = None
    password: SecretStr | None = None
    start_tls: bool = True


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_email(self, email: Email) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = f"Harbour Jam <{settings.sender}>"
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.sender.rpartition("@")[2])
        message.set_content(email.body)
        delivery = aiosmtplib.send(
            message,
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            start_tls=settings.start_tls,
            timeout=SMTP_TIMEOUT_SEC,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailerError(f"SMTP delivery through host={settings.host} failed") from error
