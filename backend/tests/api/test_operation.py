import json
import logging

from fastapi.testclient import TestClient

from dev.settings import DevSettings
from harbour_jam.api.factory import create_api
from harbour_jam.entrypoints.json_logging import create_json_formatter


def test_api_is_ready_when_the_database_answers(anonymous_client):
    assert anonymous_client.get("/ready").status_code == 204


def test_api_is_alive_but_not_ready_without_its_database(gateways, tmp_path):
    settings = DevSettings(database_url=f"postgresql:///absent?host={tmp_path}")
    client = TestClient(create_api(settings, gateways))

    assert client.get("/health").status_code == 204
    assert client.get("/ready").status_code == 503


def test_request_log_has_the_id_of_the_response(anonymous_client, caplog):
    caplog.set_level(logging.INFO, logger="harbour_jam")
    caplog.handler.setFormatter(create_json_formatter())

    response = anonymous_client.get("/bookings/123")

    record = json.loads(caplog.text)
    assert record["request_id"] == response.headers["X-Request-ID"]
    assert (record["route"], record["status"]) == ("/bookings/{booking_id}", 401)


def test_logs_hold_no_code_token_or_search_text(anonymous_client, caplog, gateways, user):
    caplog.set_level(logging.DEBUG, logger="harbour_jam")
    caplog.handler.setFormatter(create_json_formatter())
    anonymous_client.post("/auth/request-code", json={"email": user.email})
    code = gateways.mailer.get_latest_code(user.email)

    session = anonymous_client.post("/auth/verify", json={"email": user.email, "code": code}).json()
    headers = {"Authorization": f"Bearer {session['token']}"}
    anonymous_client.get("/providers", params={"text": "theremin"}, headers=headers)

    assert len(caplog.records) == 3
    for secret in (code, session["token"], user.email, "theremin"):
        assert secret not in caplog.text


def test_oversized_body_is_refused_before_authentication(anonymous_client):
    assert anonymous_client.post("/bookings", json={"note": "a" * 300_000}).status_code == 413
