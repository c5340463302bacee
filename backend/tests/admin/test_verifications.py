from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.admin import list_audit_actions, request_verification, submit_document
from tests.support.bookings import list_notification_kinds
from tests.support.images import upload_image


@pytest.fixture
def provider(factory, user):
    return factory.create_provider(user=user)


@pytest.fixture
def submission_path(client, provider):
    return f"/verifications/{submit_document(client, provider.id)}"


@pytest.fixture
def approved_path(admin_browser, submission_path):
    admin_browser.submit_form(submission_path, decision="approve")
    return submission_path


def has_badge(client, provider):
    return client.get(f"/providers/{provider.id}").json()["verified"]


def test_approval_sets_the_badge(client, provider, approved_path):
    assert has_badge(client, provider)


def test_approval_is_audited(session_factory, approved_path):
    assert list_audit_actions(session_factory) == ["verification_approved"]


def test_approval_notifies_the_provider(gateways, user, approved_path):
    assert list_notification_kinds(gateways, user) == ["verification_approved"]


def test_queue_shows_the_document_beside_the_profile(admin_browser, provider, submission_path):
    html = admin_browser.read_page("/verifications")

    assert f'src="/admin{submission_path}/document"' in html
    assert provider.address in html


def test_provider_reads_the_reason_of_a_rejection(admin_browser, client, provider, submission_path):
    admin_browser.submit_form(submission_path, decision="reject", reason="expired", note="In 2025")

    submission = client.get(f"/providers/{provider.id}/verification").json()["latestSubmission"]

    assert (submission["rejectionReason"], submission["rejectionNote"]) == ("expired", "In 2025")


def test_rejection_sets_no_badge(admin_browser, client, provider, submission_path):
    admin_browser.submit_form(submission_path, decision="reject", reason="expired")

    assert not has_badge(client, provider)


def test_rejection_needs_a_reason(admin_browser, submission_path):
    assert admin_browser.submit_form(submission_path, decision="reject").status_code == 422


def test_new_document_clears_the_badge(client, provider, approved_path):
    submit_document(client, provider.id)

    assert not has_badge(client, provider)


def test_unreadable_upload_keeps_the_badge(client, provider, approved_path):
    assert request_verification(client, provider.id, b"not an image").status_code == 422
    assert has_badge(client, provider)


def test_storage_failure_keeps_the_badge(client, provider, approved_path, tmp_path):
    directory = tmp_path / "media" / "documents"
    directory.rename(tmp_path / "moved")
    directory.touch()

    with pytest.raises(FileExistsError):
        request_verification(client, provider.id)

    assert has_badge(client, provider)


def test_editing_the_name_and_photos_keeps_the_badge(client, provider, approved_path):
    profile = {
        "name": "New Name",
        "categories": ["teacher"],
        "district": "kwun_tong",
        "address": "1 Example Road",
        "photoIds": [upload_image(client)["id"]],
    }

    client.put("/business/profile", json=profile).raise_for_status()

    assert has_badge(client, provider)


def test_replaced_submission_cannot_be_approved(admin_browser, client, provider, submission_path):
    submit_document(client, provider.id)

    assert admin_browser.submit_form(submission_path, decision="approve").status_code == 409
    assert not has_badge(client, provider)


def test_second_admin_is_told_that_it_is_resolved(second_admin_browser, approved_path):
    response = second_admin_browser.submit_form(approved_path, decision="reject", reason="expired")

    assert "Already resolved" in response.text


def test_one_of_two_simultaneous_decisions_applies(
    admin_browser, second_admin_browser, submission_path
):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda browser: browser.submit_form(submission_path, decision="approve"),
            [admin_browser, second_admin_browser],
        )

    assert sorted(response.status_code for response in responses) == [303, 409]


def test_admin_cannot_verify_their_own_profile(admin, admin_browser, create_client, factory):
    submission_id = submit_document(create_client(admin), factory.create_provider(user=admin).id)

    response = admin_browser.submit_form(f"/verifications/{submission_id}", decision="approve")

    assert response.status_code == 403


def test_each_view_of_a_document_is_audited(admin_browser, session_factory, submission_path):
    for _ in range(2):
        admin_browser.client.get(f"{submission_path}/document").raise_for_status()

    assert list_audit_actions(session_factory) == ["document_viewed"] * 2


def test_document_is_never_cached(admin_browser, submission_path):
    response = admin_browser.client.get(f"{submission_path}/document")

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(("hours", "file_count"), [(30 * 24 - 1, 1), (30 * 24, 0)])
def test_document_is_deleted_30_days_after_the_decision(
    approved_path, clock, run_jobs, tmp_path, hours, file_count
):
    clock.advance_time(hours=hours)
    run_jobs()

    assert len(list(tmp_path.rglob("*.jpg"))) == file_count


def test_replaced_document_is_deleted_by_the_next_job(
    admin_browser, client, provider, run_jobs, submission_path
):
    submit_document(client, provider.id)
    run_jobs()

    assert admin_browser.client.get(f"{submission_path}/document").status_code == 404


def test_sixth_document_in_ten_minutes_is_refused(client, provider):
    status_codes = [request_verification(client, provider.id).status_code for _ in range(6)]

    assert status_codes == [201] * 5 + [429]
