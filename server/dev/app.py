"""The API with every stand-in handed in."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from clearway.app import create_app
from clearway.mail import SmtpMailSender
from clearway.map_styles.tile_provider import get_tile_provider
from dev.account_routes import create_account_router
from dev.fake_purchase_verifier import FakePurchaseVerifier
from dev.mail_sink import MailSink, create_mail_router
from dev.oidc_provider import create_oidc_provider
from dev.sample_trips import router as sample_trips_router
from dev.settings import OIDC_PATH, DevSettings, create_api_settings
from dev.tiles.router import create_tile_router, get_dev_tile_provider

LOCAL_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(dev_settings: DevSettings, mail_sink: MailSink) -> FastAPI:
    settings = create_api_settings(dev_settings)
    app = create_app(settings, SmtpMailSender(settings), FakePurchaseVerifier())
    app.dependency_overrides[get_tile_provider] = get_dev_tile_provider

    app.include_router(create_tile_router(settings, app.state.engine))
    app.include_router(sample_trips_router)
    app.include_router(create_mail_router(mail_sink))
    app.include_router(create_account_router(dev_settings.oidc_issuer))
    app.mount(OIDC_PATH, create_oidc_provider(dev_settings.oidc_issuer))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
