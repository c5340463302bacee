from dataclasses import dataclass
from typing import Protocol

from harbour_jam.core.locale import Locale


@dataclass(frozen=True, kw_only=True)
class Email:
    """Every text is plain text."""

    recipient: str
    subject: str
    body: str
    footer: str
    locale: Locale


class MailerError(Exception):
    """The mail server refused the e-mail or could not be reached."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None: ...
