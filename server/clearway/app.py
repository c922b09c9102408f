"""The application factory."""

from fastapi import FastAPI
from sqlalchemy.orm import sessionmaker
from starlette.middleware.sessions import SessionMiddleware

from clearway.api import api_router
from clearway.console.rendering import mount_static_files
from clearway.console.router import router as console_router
from clearway.database import configure_connections, create_database_engine
from clearway.entitlements.purchase_verifier import PurchaseVerifier
from clearway.error_handlers import add_error_handlers
from clearway.mail import MailSender
from clearway.request_limits import AdmissionMiddleware, BodyLimitMiddleware
from clearway.settings import Settings

STATEMENT_TIMEOUT_S = 15
BROWSER_STATE_MAX_AGE_S = 30 * 60


def create_app(
    settings: Settings, mail_sender: MailSender, purchase_verifier: PurchaseVerifier
) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.settings = settings
    app.state.mail_sender = mail_sender
    app.state.purchase_verifier = purchase_verifier
    app.state.engine = create_database_engine(settings.database_url)
    # PostGIS's high cost estimates trigger JIT compilation, which outlasts the query.
    configure_connections(app.state.engine, jit="off", statement_timeout=f"{STATEMENT_TIMEOUT_S}s")
    app.state.session_factory = sessionmaker(app.state.engine, expire_on_commit=False)

    # This cookie holds a sign-in's OpenID Connect state and the console's notices, not a session.
    app.add_middleware(
        SessionMiddleware,
        secret_key=settings.secret_key.get_secret_value(),
        session_cookie="clearway_state",
        max_age=BROWSER_STATE_MAX_AGE_S,
        https_only=settings.uses_https,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AdmissionMiddleware)
    add_error_handlers(app)

    app.include_router(api_router)
    app.include_router(console_router)
    mount_static_files(app)
    return app
