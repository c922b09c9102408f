"""The production entry point."""

import runpy
import subprocess
import sys

import pytest
from fastapi.routing import iter_route_contexts

from tests.support.sign_in import get_error


def load_production_app():
    return runpy.run_module("clearway.main")["app"]


@pytest.fixture(autouse=True)
def export_settings(settings, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("PUBLIC_URL", str(settings.public_url))
    monkeypatch.setenv("MAIL_FROM", settings.mail_from)
    monkeypatch.setenv("SMTP_HOST", settings.smtp_host)


@pytest.fixture
def app():
    app = load_production_app()
    yield app
    app.state.engine.dispose()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "short"),
        ("SMTP_HOST", ""),
        ("PUBLIC_URL", "http://clearway.example"),
    ],
)
def test_start_is_refused_with_name_of_invalid_setting(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name}: "):
        load_production_app()


def test_no_dev_route_is_served(app):
    assert [
        route for route in iter_route_contexts(app.routes) if route.path.startswith("/dev")
    ] == []


def test_no_dev_module_is_imported():
    script = "import sys, clearway.main; print('dev' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "False\n"


def test_fake_receipt_is_rejected(signed_in_client):
    response = signed_in_client.post("/receipts", json={"receipt": "fake-receipt:1"})

    assert get_error(response) == (409, "purchase_unavailable")


def test_entitlement_says_that_buying_is_unavailable(signed_in_client):
    assert signed_in_client.get("/entitlement").json()["purchaseAvailable"] is False
