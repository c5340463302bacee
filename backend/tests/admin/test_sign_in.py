import os
import subprocess
import sys
from pathlib import Path

import pytest
from fastapi import Response

from dev.settings import DevSettings
from harbour_jam.admin.security import SESSION_COOKIE, set_admin_cookie
from tests.support.admin import AdminBrowser, list_audit_actions


@pytest.fixture
def browser(api):
    return AdminBrowser(api)


@pytest.fixture
def sign_in(browser, gateways):
    def submit_emailed_code(email):
        browser.submit_form("/sign-in", email=email, locale="en")
        code = gateways.mailer.get_latest_code(email)
        return browser.submit_form("/sign-in/code", email=email, code=code)

    return submit_emailed_code


def test_emailed_code_opens_the_pages(browser, sign_in, admin):
    sign_in(admin.email)

    assert "No open flags" in browser.read_page("/flags")


def test_session_cookie_is_hidden_from_scripts_and_other_sites(sign_in, admin):
    attributes = sign_in(admin.email).headers["Set-Cookie"].split("; ")

    assert {"HttpOnly", "SameSite=strict", "Path=/admin"} <= set(attributes)


@pytest.mark.parametrize("public_url", ["https://api.example.com", "api.example.com"])
def test_cookie_is_secure_unless_the_public_url_is_plain_http(public_url):
    response = Response()

    set_admin_cookie(response, DevSettings(public_url=public_url), name=SESSION_COOKIE, value="1")

    assert "Secure" in response.headers["Set-Cookie"]


def test_client_with_a_valid_code_gets_no_session(browser, sign_in, user):
    response = sign_in(user.email)

    assert response.status_code == 403
    assert SESSION_COOKIE not in browser.client.cookies


def test_wrong_code_asks_again(browser, admin, gateways):
    browser.submit_form("/sign-in", email=admin.email, locale="en")
    wrong_code = f"{(int(gateways.mailer.get_latest_code(admin.email)) + 1) % 10**6:06d}"

    response = browser.submit_form("/sign-in/code", email=admin.email, code=wrong_code)

    assert "That code isn’t right" in response.text


def test_app_token_is_not_accepted_as_the_cookie(browser, admin, create_token):
    browser.client.cookies.set(SESSION_COOKIE, create_token(admin))

    assert browser.client.get("/flags").headers["Location"] == "/admin/sign-in"


@pytest.mark.parametrize(("minutes", "status_code"), [(719, 200), (720, 303)])
def test_session_lasts_12_hours(admin_browser, clock, minutes, status_code):
    clock.advance_time(minutes=minutes)

    assert admin_browser.client.get("/flags").status_code == status_code


def test_sign_out_revokes_a_copy_of_the_cookie(admin_browser, browser):
    browser.client.cookies.update(admin_browser.client.cookies)

    admin_browser.submit_form("/sign-out")

    assert browser.client.get("/flags").status_code == 303


def test_csrf_token_of_another_session_is_refused(admin_browser, second_admin_browser, user):
    csrf_token = second_admin_browser.get_csrf_token()

    response = admin_browser.submit_form(f"/users/{user.id}/suspend", csrf_token=csrf_token)

    assert response.status_code == 403


def test_pages_have_a_content_security_policy(browser):
    policy = browser.client.get("/sign-in").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'")


def run_server_command(settings, *arguments):
    subprocess.run(
        [Path(sys.executable).with_name("harbour-jam"), *arguments],
        env=os.environ | {"DATABASE_URL": settings.database_url},
        check=True,
    )


def test_server_command_grants_the_first_admin(settings, session_factory, sign_in, user):
    run_server_command(settings, "grant-admin", f" {user.email.upper()}")

    assert sign_in(user.email).headers["Location"] == "/admin/verifications"
    assert list_audit_actions(session_factory) == ["admin_granted"]


def test_revoking_the_role_ends_an_open_session(admin, admin_browser, settings):
    run_server_command(settings, "revoke-admin", admin.email)

    assert admin_browser.client.get("/flags").status_code == 403
