"""The production entry point: `uvicorn clearway.main:app`."""

import gc
import sys

from pydantic import ValidationError
from pydantic_settings import SettingsError

from clearway.app import create_app
from clearway.entitlements.purchase_verifier import UnavailablePurchaseVerifier
from clearway.mail import SmtpMailSender
from clearway.settings import ProductionSettings, Settings


def load_settings() -> Settings:
    """Return the settings, or exit with one line per missing or invalid environment variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
    except SettingsError as error:
        problems = [str(error)]
    heading = "Clearway cannot start. Correct these environment variables (see docs/deployment.md):"
    sys.exit("\n  ".join([heading, *problems]))


settings = load_settings()
app = create_app(settings, SmtpMailSender(settings), UnavailablePurchaseVerifier())
# Otherwise each full collection scans every imported module, pausing all requests meanwhile.
gc.freeze()
