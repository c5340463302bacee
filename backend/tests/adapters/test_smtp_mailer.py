import socket
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller

from dev.smtp_sink import PrintingHandler
from harbour_jam.adapters.smtp_mailer import SmtpMailer, SmtpSettings, build_mime_message
from harbour_jam.core.locale import Locale
from harbour_jam.gateways.mailer import Email, MailerError

EMAIL = Email(
    recipient="jason@example.com",
    subject="驗證碼 123456",
    body="請輸入 123456",
    footer="",
    locale=Locale.ZH_HANT,
)


@pytest.fixture
def unused_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def create_mailer(port):
    return SmtpMailer(
        SmtpSettings(host="127.0.0.1", port=port, sender="no-reply@example.com", start_tls=False)
    )


def test_chinese_email_reaches_the_development_sink(unused_port, capsys):
    controller = Controller(PrintingHandler(), hostname="127.0.0.1", port=unused_port)
    controller.start()

    create_mailer(unused_port).send_email(EMAIL)
    controller.stop()

    assert "To jason@example.com: 驗證碼 123456\n請輸入 123456" in capsys.readouterr().out


def test_unreachable_server_raises_mailer_error(unused_port):
    with pytest.raises(MailerError):
        create_mailer(unused_port).send_email(EMAIL)


def test_markup_in_the_body_stays_text_in_the_html_part():
    message = build_mime_message(replace(EMAIL, body="<b>Band</b>"), sender="no-reply@example.com")

    assert "&lt;b&gt;Band" in message.get_body(("html",)).get_content()
