"""The application factory."""

from fastapi import FastAPI
from sqlalchemy.orm import sessionmaker

from clearway.api import api_router
from clearway.console.router import router as console_router
from clearway.database import create_database_engine
from clearway.entitlements.purchase_verifier import PurchaseVerifier
from clearway.error_handlers import add_error_handlers
from clearway.imagery.console import router as imagery_console_router
from clearway.mail import MailSender
from clearway.settings import Settings
from clearway.sharing.console import router as sharing_console_router
from clearway.traffic.console import router as traffic_console_router

MAX_BODY_BYTES = 256 * 1024


def create_app(
    settings: Settings, mail_sender: MailSender, purchase_verifier: PurchaseVerifier
) -> FastAPI:
    app = FastAPI(openapi_url=None, max_body_size=MAX_BODY_BYTES)
    app.state.settings = settings
    app.state.mail_sender = mail_sender
    app.state.purchase_verifier = purchase_verifier
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = sessionmaker(app.state.engine, expire_on_commit=False)

    add_error_handlers(app)
    app.include_router(api_router)
    for router in (
        console_router,
        traffic_console_router,
        imagery_console_router,
        sharing_console_router,
    ):
        app.include_router(router, prefix="/console", include_in_schema=False)
    return app
