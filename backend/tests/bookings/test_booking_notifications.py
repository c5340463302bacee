from string import Formatter

import pytest

from harbour_jam.bookings import notification_kinds
from harbour_jam.core.locale import Locale
from harbour_jam.notifications.kinds import NotificationKind
from tests.support.bookings import cancel_booking, list_notification_kinds

KINDS = [kind for kind in vars(notification_kinds).values() if isinstance(kind, NotificationKind)]


def get_placeholders(template):
    return {name for _, name, _, _ in Formatter().parse(template) if name}


@pytest.mark.parametrize("kind", KINDS, ids=lambda kind: kind.code)
def test_every_locale_shows_the_same_values(kind):
    assert get_placeholders(kind.body.zh_hant) == get_placeholders(kind.body.en)
    assert get_placeholders(kind.body.zh_hans) == get_placeholders(kind.body.en)


def test_cancellation_email_gives_the_refund_in_the_clients_language(
    client, factory, gateways, user, booking, run_jobs
):
    factory.update_row(user, locale=Locale.ZH_HANT)
    cancel_booking(client, booking)

    run_jobs()

    [email] = [email for email in gateways.mailer.sent_emails if "預約已取消" in email.subject]
    assert email.recipient == user.email
    assert "退款 HK$400" in email.body


def test_late_job_sends_no_reminder_after_the_start(gateways, user, booking, run_jobs_at):
    run_jobs_at("01-12 12:00")

    assert "booking_reminder" not in list_notification_kinds(gateways, user)
