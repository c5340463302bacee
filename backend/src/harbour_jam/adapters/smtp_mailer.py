import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from jinja2 import Environment, PackageLoader
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from harbour_jam.gateways.mailer import Email, MailerError

SMTP_TIMEOUT_SEC = 10

logger = logging.getLogger(__name__)
_templates = Environment(
    loader=PackageLoader("harbour_jam.adapters"), autoescape=True, trim_blocks=True
)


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
        delivery = aiosmtplib.send(
            build_mime_message(email, sender=settings.sender),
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
            logger.exception("e-mail was not sent")
            raise MailerError(f"SMTP delivery through host={settings.host} failed") from error


def build_mime_message(email: Email, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = f"Harbour Jam <{sender}>"
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(f"{email.body}\n\n{email.footer}")
    html = _templates.get_template("email.html").render(email=email)
    message.add_alternative(html, subtype="html")
    return message
