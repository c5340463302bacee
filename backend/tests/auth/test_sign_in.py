import pytest
from sqlalchemy import select

from harbour_jam.auth.models import SignInCode

EMAIL = "jason@example.com"


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/request-code", json={"email": email} | fields)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def submit_wrong_codes(client, code, attempt_count):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"
    return [verify_code(client, wrong_code) for _ in range(attempt_count)]


@pytest.fixture
def code(anonymous_client, gateways):
    request_code(anonymous_client)
    return gateways.mailer.get_latest_code(EMAIL)


def test_code_signs_an_existing_user_in(anonymous_client, factory, code):
    user = factory.create_user(email=EMAIL)

    token = verify_code(anonymous_client, code).json()["token"]

    account = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()
    assert account["id"] == str(user.id)


def test_first_sign_in_has_no_account_yet(anonymous_client, code):
    assert verify_code(anonymous_client, code).json()["account"] is None


def test_email_matches_whatever_its_case_width_and_spaces(anonymous_client, code):
    assert verify_code(anonymous_client, code, "  Jason＠Example.COM ").status_code == 200


def test_code_accepts_full_width_digits_and_spaces(anonymous_client, code):
    typed_code = " ".join(code).translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert verify_code(anonymous_client, typed_code).status_code == 200


def test_code_is_stored_as_a_hash(session_factory, code):
    with session_factory.begin() as session:
        code_hash = session.scalars(select(SignInCode.code_hash)).one()

    assert code_hash.startswith("$pbkdf2-sha256$")


def test_code_is_single_use(anonymous_client, code):
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json()["code"] == "code_expired"


def test_wrong_code_is_refused(anonymous_client, code):
    [response] = submit_wrong_codes(anonymous_client, code, 1)

    assert response.json()["code"] == "code_incorrect"


@pytest.mark.parametrize(("failed_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(anonymous_client, code, failed_count, expected_status):
    submit_wrong_codes(anonymous_client, code, failed_count)

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(anonymous_client, clock, code, age_sec, expected_status):
    clock.advance_time(seconds=age_sec)

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("delay_sec", "expected_status"), [(59, 429), (60, 200)])
def test_sends_are_60_seconds_apart(anonymous_client, clock, code, delay_sec, expected_status):
    clock.advance_time(seconds=delay_sec)

    assert request_code(anonymous_client).status_code == expected_status


def test_one_address_gets_five_codes_an_hour(anonymous_client, clock):
    statuses = []
    for _ in range(6):
        statuses.append(request_code(anonymous_client).status_code)
        clock.advance_time(minutes=2)

    assert statuses == [200] * 5 + [429]


def test_one_client_requests_thirty_codes_an_hour(anonymous_client):
    responses = [request_code(anonymous_client, f"u{index}@example.com") for index in range(31)]

    assert [response.status_code for response in responses] == [200] * 30 + [429]


def test_response_does_not_reveal_whether_an_account_exists(anonymous_client, user):
    known_response = request_code(anonymous_client, user.email)
    unknown_response = request_code(anonymous_client, "stranger@example.com")

    assert known_response.json() == unknown_response.json()


def test_email_is_written_in_the_requested_locale(anonymous_client, gateways):
    request_code(anonymous_client, locale="zh-Hant")

    assert "驗證碼" in gateways.mailer.sent_emails[0].subject


def test_failed_delivery_can_be_retried_at_once(anonymous_client, gateways):
    gateways.mailer.is_available = False
    failure = request_code(anonymous_client)
    gateways.mailer.is_available = True

    assert failure.json()["code"] == "email_unavailable"
    assert request_code(anonymous_client).status_code == 200


def test_job_deletes_codes_after_the_rate_limit_window(session_factory, clock, run_jobs, code):
    clock.advance_time(days=1)

    run_jobs()

    with session_factory.begin() as session:
        assert session.scalars(select(SignInCode)).all() == []
