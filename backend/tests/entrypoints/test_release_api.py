import os
import subprocess
import sys

import pytest

PRINT_PAYMENT_GATEWAY = (
    "from harbour_jam.entrypoints.api import app; print(type(app.state.gateways.payments).__name__)"
)


@pytest.fixture
def start_release_api(settings, tmp_path):
    def import_entry_point(**overrides):
        environment = {
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": settings.redis_url,
            "TOKEN_SECRET": "0123456789abcdef" * 4,
            "PUBLIC_URL": "http://127.0.0.1",
            "SUPPORT_EMAIL": "support@example.com",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_SENDER": "no-reply@example.com",
            "MEDIA_STORAGE_URL": str(tmp_path),
        }
        return subprocess.run(
            [sys.executable, "-c", PRINT_PAYMENT_GATEWAY],
            env=os.environ | environment | overrides,
            cwd=tmp_path,
            capture_output=True,
            text=True,
        )

    return import_entry_point


@pytest.mark.parametrize("token_secret", ["0123456789abcdef", "a" * 64])
def test_weak_token_secret_stops_the_start(start_release_api, token_secret):
    result = start_release_api(TOKEN_SECRET=token_secret)

    assert result.returncode == 1
    assert "TOKEN_SECRET must be at least 32 random bytes" in result.stderr


def test_api_starts_without_a_payment_gateway(start_release_api):
    assert start_release_api().stdout.strip() == "NoneType"


def test_payment_gateway_is_loaded_from_its_import_path(start_release_api, tmp_path):
    (tmp_path / "processor.py").write_text("class AcmeGateway: ...")

    result = start_release_api(PAYMENT_GATEWAY="processor:AcmeGateway")

    assert result.stdout.strip() == "AcmeGateway"
