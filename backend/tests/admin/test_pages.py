from string import Formatter

import pytest

from harbour_jam.admin.pages import SECTIONS
from harbour_jam.admin.texts import TEXTS_BY_LOCALE, has_text
from harbour_jam.audit.models import AuditAction
from harbour_jam.bookings.models import ProblemReason
from harbour_jam.core.locale import Locale
from harbour_jam.gateways.moderator import BlockReason
from harbour_jam.moderation.models import FlagReason, FlagTarget
from harbour_jam.users.models import UserStatus
from harbour_jam.verification.models import DocumentType, RejectionReason


def list_placeholders(locale):
    return {
        key: {field for _, field, _, _ in Formatter().parse(text) if field}
        for key, text in TEXTS_BY_LOCALE[locale].items()
    }


@pytest.mark.parametrize("locale", [Locale.ZH_HANT, Locale.ZH_HANS])
def test_locale_has_the_english_keys_and_placeholders(locale):
    assert list_placeholders(locale) == list_placeholders(Locale.EN)


@pytest.mark.parametrize(
    ("table_name", "enum_class"),
    [
        ("audit_actions", AuditAction),
        ("document_types", DocumentType),
        ("flag_reasons", BlockReason),
        ("flag_reasons", FlagReason),
        ("flag_targets", FlagTarget),
        ("problem_reasons", ProblemReason),
        ("rejection_reasons", RejectionReason),
    ],
)
def test_every_enum_member_has_a_text(table_name, enum_class):
    assert [member for member in enum_class if not has_text(f"{table_name}.{member}")] == []


@pytest.mark.parametrize("section", SECTIONS)
def test_section_has_an_empty_state(admin_browser, section):
    empty_title = TEXTS_BY_LOCALE[Locale.EN][f"{section}.empty_title"]

    assert empty_title in admin_browser.read_page(f"/{section}")


def test_chosen_language_applies_to_later_pages(admin_browser):
    admin_browser.read_page("/audit", locale="zh-Hans")

    assert "没有待处理的标记" in admin_browser.read_page("/flags")


def test_error_page_is_in_the_language_of_the_account(admin, admin_browser, factory):
    factory.update_row(admin, locale=Locale.ZH_HANT)
    admin_browser.read_page("/flags")

    assert "找不到內容" in admin_browser.client.get("/missing").text


def test_second_page_continues_the_first(admin_browser, factory):
    users = [factory.create_user(status=UserStatus.SUSPENDED) for _ in range(21)]

    first_ids = admin_browser.list_queue_ids("/users")
    second_ids = admin_browser.list_queue_ids("/users", offset=20)

    assert 'rel="next" href="?offset=20"' in admin_browser.read_page("/users")
    assert sorted(first_ids + second_ids) == sorted(str(user.id) for user in users)


def test_markup_in_a_name_is_shown_as_text(admin_browser, factory):
    factory.create_user(display_name="<b>Bold</b>", status=UserStatus.SUSPENDED)

    html = admin_browser.read_page("/users")

    assert "&lt;b&gt;Bold" in html
    assert "<b>" not in html


def test_audit_log_filters_by_action(admin_browser, user):
    admin_browser.suspend_user(user, reason="First note")
    admin_browser.submit_form(f"/users/{user.id}/reinstate", note="Second note")

    html = admin_browser.read_page("/audit", action="user_reinstated", user_id=user.id)

    assert "Second note" in html
    assert "First note" not in html
