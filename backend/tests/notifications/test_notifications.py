from dataclasses import replace

import pytest

from harbour_jam.core.locale import Locale, LocalizedText
from harbour_jam.notifications.jobs import MAX_EMAIL_ATTEMPTS, send_notification_emails
from harbour_jam.notifications.kinds import (
    NotificationCategory,
    NotificationKind,
    NotificationTone,
    SubjectType,
)
from harbour_jam.notifications.service import notify_user
from tests.fakes.mailer import FakeMailer
from tests.support.times import parse_time

KIND = NotificationKind(
    code="example",
    category=NotificationCategory.BOOKINGS,
    subject_type=SubjectType.ACCOUNT,
    tone=NotificationTone.INFO,
    title=LocalizedText(en="From {name}", zh_hant="來自 {name}", zh_hans="来自 {name}"),
    body=LocalizedText(en="{starts_at} {price_hkd}", zh_hant="{starts_at}", zh_hans="{starts_at}"),
)


def write_notification(session, user, *, kind=KIND, name="Carmen"):
    values = {"name": name, "starts_at": parse_time("01-12 17:00"), "price_hkd": 1200}
    now = parse_time("01-08 12:00")
    notify_user(session, kind, user_id=user.id, named_user_id=None, values=values, now=now)


@pytest.fixture
def commit_notification(session_factory, user):
    def write_and_commit(recipient=user, **options):
        with session_factory.begin() as session:
            write_notification(session, recipient, **options)

    return write_and_commit


def list_inbox(client):
    return client.get("/notifications").json()["items"]


def count_unread(client):
    return client.get("/notifications/summary").json()["unreadCount"]


def mute_emails(client, category):
    body = {"category": category, "isEmailEnabled": False, "isPushEnabled": True}
    return client.patch("/notifications/settings", json=body)


def test_socket_event_carries_the_inbox_row(client, commit_notification, gateways, user):
    commit_notification()

    [payload] = gateways.realtime.list_payloads("notification:new", user_id=user.id)

    assert [row["id"] for row in list_inbox(client)] == [payload["id"]]


def test_rolled_back_notification_emits_nothing(gateways, session_factory, user):
    with session_factory() as session:
        write_notification(session, user)
        session.rollback()

    assert gateways.realtime.emitted_events == []


def test_savepoint_does_not_emit_before_the_commit(gateways, session_factory, user):
    with session_factory.begin() as session:
        with session.begin_nested():
            write_notification(session, user)
        assert gateways.realtime.emitted_events == []

    assert len(gateways.realtime.emitted_events) == 1


def test_inbox_is_newest_first(client, commit_notification):
    commit_notification(name="A")
    commit_notification(name="B")

    assert [row["title"]["en"] for row in list_inbox(client)] == ["From B", "From A"]


def test_inbox_omits_the_notifications_of_other_users(client, commit_notification, factory):
    commit_notification(factory.create_user())

    assert list_inbox(client) == []


def test_reading_one_notification_leaves_the_other_unread(client, commit_notification):
    commit_notification()
    commit_notification()

    client.post(f"/notifications/{list_inbox(client)[0]['id']}/read")

    assert count_unread(client) == 1


def test_reading_the_inbox_changes_only_the_callers_count(
    client, commit_notification, create_client, factory
):
    other_user = factory.create_user()
    commit_notification()
    commit_notification(other_user)

    client.post("/notifications/read")

    assert (count_unread(client), count_unread(create_client(other_user))) == (0, 1)


@pytest.mark.parametrize(
    ("locale", "subject", "first_line"),
    [
        (Locale.EN, "From Carmen", "Tue 12 Jan, 17:00 HK$1,200"),
        (Locale.ZH_HANT, "來自 Carmen", "1月12日（星期二）17:00"),
        (Locale.ZH_HANS, "来自 Carmen", "1月12日 周二 17:00"),
    ],
)
def test_email_is_in_the_recipients_locale(
    commit_notification, factory, gateways, run_jobs, locale, subject, first_line
):
    commit_notification(factory.create_user(locale=locale))
    run_jobs()

    [email] = gateways.mailer.sent_emails

    assert (email.subject, email.body.splitlines()[0]) == (subject, first_line)


def test_line_break_in_a_name_stays_out_of_the_subject(commit_notification, gateways, run_jobs):
    commit_notification(name="A\r\n{B}")
    run_jobs()

    assert gateways.mailer.sent_emails[0].subject == "From A {B}"


def test_failed_email_is_sent_once_after_the_outage(clock, commit_notification, gateways, run_jobs):
    commit_notification()

    for is_available in (False, True, True):
        gateways.mailer.is_available = is_available
        run_jobs()
        clock.advance_time(hours=1)

    assert len(gateways.mailer.sent_emails) == 1


def test_email_is_dropped_after_the_last_attempt(clock, commit_notification, gateways, run_jobs):
    commit_notification()

    for is_available in [False] * MAX_EMAIL_ATTEMPTS + [True]:
        gateways.mailer.is_available = is_available
        run_jobs()
        clock.advance_time(days=1)

    assert gateways.mailer.sent_emails == []


@pytest.mark.parametrize(("muted_category", "email_count"), [("bookings", 0), ("tickets", 1)])
def test_muting_stops_the_emails_of_that_category_only(
    client, commit_notification, gateways, run_jobs, muted_category, email_count
):
    mute_emails(client, muted_category).raise_for_status()

    commit_notification()
    run_jobs()

    assert len(gateways.mailer.sent_emails) == email_count


def test_muting_stops_an_email_that_is_not_sent_yet(
    client, commit_notification, gateways, run_jobs
):
    commit_notification()

    mute_emails(client, "bookings").raise_for_status()
    run_jobs()

    assert gateways.mailer.sent_emails == []


def test_run_with_a_slow_mail_server_ends_after_its_interval(
    clock, commit_notification, gateways, session_factory
):
    class SlowMailer(FakeMailer):
        def send_email(self, email):
            clock.advance_time(seconds=10)
            super().send_email(email)

    mailer = SlowMailer()
    for _ in range(3):
        commit_notification()

    send_notification_emails(session_factory, replace(gateways, mailer=mailer), clock.now)

    assert len(mailer.sent_emails) == 2


def test_muted_category_still_reaches_the_inbox(client, commit_notification):
    mute_emails(client, "bookings")

    commit_notification()

    assert count_unread(client) == 1


def test_account_notices_cannot_be_muted(client):
    assert mute_emails(client, "account").status_code == 422


def test_kind_without_email_sends_none(commit_notification, gateways, run_jobs):
    commit_notification(kind=replace(KIND, sends_email=False))
    run_jobs()

    assert gateways.mailer.sent_emails == []
