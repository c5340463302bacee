"""A local SMTP server that prints each e-mail, sign-in codes included."""

from contextlib import suppress
from email import message_from_bytes, policy
from threading import Event

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import DevSettings


class PrintingHandler:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text_part = message.get_body(("plain",))
        assert text_part is not None
        print(f"To {message['To']}: {message['Subject']}\n{text_part.get_content()}", flush=True)
        return "250 OK"


if __name__ == "__main__":
    Controller(PrintingHandler(), hostname="127.0.0.1", port=DevSettings().smtp_port).start()
    with suppress(KeyboardInterrupt):
        Event().wait()
