from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class Email:
    recipient: str
    subject: str
    body: str


class MailerError(Exception):
    """The mail server refused the e-mail or could not be reached."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None: ...
