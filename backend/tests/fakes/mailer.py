import re

from harbour_jam.gateways.mailer import Email, MailerError


class FakeMailer:
    def __init__(self) -> None:
        self.sent_emails: list[Email] = []
        self.is_available = True

    def send_email(self, email: Email) -> None:
        if not self.is_available:
            raise MailerError("is_available=False")
        self.sent_emails.append(email)

    def get_latest_code(self, recipient: str) -> str:
        subjects = [email.subject for email in self.sent_emails if email.recipient == recipient]
        return str(re.findall(r"[0-9]{6}", " ".join(subjects))[-1])
