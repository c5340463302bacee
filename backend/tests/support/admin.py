import re

from fastapi import Response
from fastapi.testclient import TestClient
from sqlalchemy import select

from harbour_jam.admin.security import SESSION_COOKIE, start_admin_session
from harbour_jam.audit.models import AuditEntry
from tests.support.images import encode_image


class AdminBrowser:
    """A cookie jar that opens pages and submits forms under /admin. It follows no redirect."""

    def __init__(self, api):
        self._state = api.state
        self.client = TestClient(api, base_url="http://testserver/admin", follow_redirects=False)

    def start_session(self, admin):
        """Sign in without an e-mailed code."""
        response = Response()
        now = self._state.gateways.get_current_time()
        with self._state.session_factory.begin() as session:
            start_admin_session(session, response, self._state.settings, email=admin.email, now=now)
        token = re.search("=([^;]+)", response.headers["Set-Cookie"])[1]
        self.client.cookies.set(SESSION_COOKIE, token)
        return self

    def read_page(self, path, **parameters):
        return self.client.get(path, params=parameters).raise_for_status().text

    def get_csrf_token(self):
        return re.search('name="csrf_token" value="([^"]+)"', self.read_page("/sign-in"))[1]

    def submit_form(self, path, **fields):
        return self.client.post(path, data={"csrf_token": self.get_csrf_token()} | fields)

    def list_queue_ids(self, path, **parameters):
        html = self.read_page(path, **parameters)
        return re.findall('class="queue-item[^>]*selected=([0-9a-f-]{36})', html)

    def suspend_user(self, user, reason="Scam links"):
        return self.submit_form(f"/users/{user.id}/suspend", reason=reason)


def request_verification(client, provider_id, content=None):
    file = ("id.jpg", content or encode_image(), "image/jpeg")
    url = f"/providers/{provider_id}/verification"
    return client.post(url, params={"documentType": "passport"}, files={"file": file})


def submit_document(client, provider_id):
    """Return the id of the new submission."""
    response = request_verification(client, provider_id).raise_for_status()
    return response.json()["latestSubmission"]["id"]


def list_audit_actions(session_factory):
    with session_factory.begin() as session:
        return session.scalars(select(AuditEntry.action).order_by(AuditEntry.sequence_number)).all()


def report_content(reporter, target_type, target_id, reason="harassment", note=""):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason, "note": note}
    reporter.client.post("/reports", json=body).raise_for_status()
