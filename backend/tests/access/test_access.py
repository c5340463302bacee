"""Checks every route and socket event against its entry in rules/, which has a file per domain."""

import re
from importlib import import_module
from itertools import product
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts
from fastapi.testclient import TestClient
from sqlalchemy import select
from starlette.datastructures import State

from harbour_jam.admin.factory import create_admin_app
from harbour_jam.api.factory import create_routed_app
from harbour_jam.api.socket_events import CLIENT_EVENTS
from harbour_jam.core.database import Base
from harbour_jam.media.variants import ImageVariant
from harbour_jam.providers.codes import ProviderKind
from harbour_jam.users.models import UserRole, UserStatus
from tests.access.objects import OwnedObjects
from tests.access.rule_types import Audience
from tests.support.admin import AdminBrowser, submit_document


def list_routes(app, prefix=""):
    return [
        f"{method} {prefix}{route.path}"
        for route in iter_route_contexts(app.routes)
        for method in sorted(route.methods or ())
        if method != "HEAD"
    ]


API_ROUTES = list_routes(create_routed_app())
ADMIN_ROUTES = list_routes(create_admin_app(State()), "/admin")
SOCKET_EVENTS = [event.name for event in CLIENT_EVENTS]
RULES = {
    name: rule
    for path in sorted(Path(__file__).with_name("rules").glob("*.py"))
    for name, rule in import_module(f"tests.access.rules.{path.stem}").RULES.items()
}
ACTIVE_AUDIENCES = (Audience.USER, Audience.PROVIDER, Audience.VENUE)


def filter_routes(routes, *audiences):
    return [route for route in routes if route in RULES and RULES[route].audience in audiences]


def build_url(route, path_values=None):
    """Without path_values, each parameter is the id of no object."""
    template = re.sub(r"{\w+}", "{}", route.split()[1])
    return template.format(*(path_values or [uuid4()] * route.count("{")))


def call_route(client, route, path_values=None, **options):
    url = f"http://testserver{build_url(route, path_values)}"
    return client.request(route.split()[0], url, **options)


def send_request(client, route, request):
    options = {"json": request.json, "params": request.params, "files": request.files}
    return call_route(client, route, request.path_values, **options)


def dump_database(session_factory):
    with session_factory.begin() as session:
        return {
            table.name: sorted(map(str, session.execute(select(table)).mappings()))
            for table in Base.metadata.sorted_tables
        }


@pytest.fixture
def objects(factory, create_client, session_factory, gateways, clock, run_jobs):
    return OwnedObjects(
        factory=factory,
        create_client=create_client,
        session_factory=session_factory,
        gateways=gateways,
        clock=clock,
        run_jobs=run_jobs,
    )


def test_every_route_and_socket_event_has_a_rule():
    assert set(RULES) == {*API_ROUTES, *ADMIN_ROUTES, *SOCKET_EVENTS}


def test_every_path_parameter_has_an_owner_or_is_shared():
    routes = [route for route in filter_routes(API_ROUTES, *ACTIVE_AUDIENCES) if "{" in route]

    assert [
        route for route in routes if not (RULES[route].build_request or RULES[route].is_shared)
    ] == []


def test_routes_refuse_an_anonymous_caller(anonymous_client):
    for route in filter_routes(API_ROUTES, Audience.SESSION, *ACTIVE_AUDIENCES):
        assert call_route(anonymous_client, route).status_code == 401, route


def test_routes_refuse_a_suspended_account(create_client, factory):
    client = create_client(factory.create_user(status=UserStatus.SUSPENDED))

    for route in filter_routes(API_ROUTES, *ACTIVE_AUDIENCES):
        response = call_route(client, route)
        assert (response.status_code, response.json()["code"]) == (403, "account_suspended"), route


def test_provider_routes_refuse_a_client(client):
    for route in filter_routes(API_ROUTES, Audience.PROVIDER, Audience.VENUE):
        assert call_route(client, route).status_code == 403, route


def test_venue_routes_refuse_a_musician(objects):
    for route in filter_routes(API_ROUTES, Audience.VENUE):
        assert call_route(objects.teacher.client, route).status_code == 403, route


@pytest.mark.parametrize("route", [route for route, rule in RULES.items() if rule.build_request])
def test_route_refuses_the_objects_of_another_user(objects, factory, session_factory, route):
    rule = RULES[route]
    request = rule.build_request(objects)
    stranger = factory.create_user(role=request.owner.user.role)
    if stranger.role is not UserRole.CLIENT:
        factory.create_provider(user=stranger, kind=ProviderKind(stranger.role))
    stranger_client = objects.sign_in(stranger).client
    rows_before = dump_database(session_factory)

    assert send_request(stranger_client, route, request).status_code in rule.refusal_statuses
    assert dump_database(session_factory) == rows_before
    # The owner passes the same check. 409 is a later refusal, for the object's state.
    assert send_request(request.owner.client, route, request).status_code in (200, 201, 204, 409)


def test_admin_routes_send_an_anonymous_caller_to_sign_in(api):
    browser = AdminBrowser(api)
    fields = {"csrf_token": browser.get_csrf_token()}

    for route in filter_routes(ADMIN_ROUTES, Audience.SESSION, Audience.ADMIN):
        response = call_route(browser.client, route, data=fields)
        assert response.headers.get("Location") == "/admin/sign-in", route


@pytest.mark.parametrize("columns", [{"role": UserRole.VENUE}, {"status": UserStatus.SUSPENDED}])
def test_admin_routes_refuse_anyone_but_an_active_admin(admin, admin_browser, factory, columns):
    factory.update_row(admin, **columns)
    fields = {"csrf_token": admin_browser.get_csrf_token()}

    for route in filter_routes(ADMIN_ROUTES, Audience.ADMIN):
        assert call_route(admin_browser.client, route, data=fields).status_code == 403, route


def test_admin_forms_need_their_csrf_token(admin_browser):
    for route in ADMIN_ROUTES:
        if not route.startswith("GET"):
            assert call_route(admin_browser.client, route).status_code == 403, route


@pytest.mark.parametrize("event_name", SOCKET_EVENTS)
def test_socket_event_refuses_a_token_that_expired_after_connecting(
    clock, connect_socket, create_token, user, event_name
):
    socket = connect_socket(create_token(user))

    clock.advance_time(days=180)

    assert socket.call_event(event_name, {})["error"]["code"] == "unauthenticated"


@pytest.mark.parametrize("event_name", SOCKET_EVENTS)
def test_socket_event_refuses_an_account_suspended_after_connecting(
    connect_socket, create_token, factory, user, event_name
):
    socket = connect_socket(create_token(user))

    factory.update_row(user, status=UserStatus.SUSPENDED)

    assert socket.call_event(event_name, {})["error"]["code"] == "account_suspended"


def test_only_the_admin_pages_serve_an_identity_document(
    admin, admin_browser, api, objects, tmp_path
):
    submission_id = submit_document(objects.teacher.client, objects.service.provider_id)
    [document_path] = tmp_path.rglob("*.jpg")
    values = [submission_id, document_path.stem, objects.service.provider_id, *ImageVariant]
    clients = {
        "anonymous": TestClient(api),
        "owner": objects.teacher.client,
        "other user": objects.student.client,
        "admin in the app": objects.sign_in(admin).client,
        "admin": admin_browser.client,
    }

    readers = {
        (caller_name, route)
        for (caller_name, client), route in product(clients.items(), API_ROUTES + ADMIN_ROUTES)
        if route.startswith("GET") and "{" in route
        for path_values in product(values, repeat=route.count("{"))
        if call_route(client, route, path_values).content == document_path.read_bytes()
    }

    assert readers == {("admin", "GET /admin/verifications/{submission_id}/document")}
