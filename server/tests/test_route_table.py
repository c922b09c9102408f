"""Access rules for every route of the application, including routes added later."""

import re
from uuid import UUID

import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import func, update

from clearway.api import api_router
from clearway.auth.models import DeviceSession
from clearway.console.router import router as console_router
from clearway.organisations.members import remove_member
from tests.support.sign_in import get_error

PUBLIC_OPERATIONS = {
    "check_health",
    "request_email_code",
    "verify_email_code",
    "look_up_sso_organisation",
    "start_sso",
    "finish_sso",
    "exchange_sso_code",
    "show_sign_in",
    "start_console_sign_in",
    "finish_console_sign_in",
    # Authorised by the signature in its URL.
    "get_street_image_file",
    # The map SDK fetches these without our token, and they hold no user or map data.
    "get_map_style",
    "get_sprite_index",
    "get_sprite_image",
}
# Users keep control of their own data when their entitlement ends.
SESSION_ONLY_TAGS = {
    "accounts",
    "auth",
    "entitlements",
    "live_updates",
    "saved_places",
    "sharing",
    "vehicles",
}


def list_protected_routes(router):
    return [
        route
        for route in iter_route_contexts(router.routes)
        if route.methods and route.name not in PUBLIC_OPERATIONS
    ]


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", routes, ids=lambda route: route.name)


def send_request(client, route, **options):
    url = re.sub(r"\{.*?\}", str(UUID(int=0)), route.path)
    return client.request(min(route.methods), url, follow_redirects=False, **options)


API_ROUTES = list_protected_routes(api_router)
ENTITLED_ROUTES = [route for route in API_ROUTES if SESSION_ONLY_TAGS.isdisjoint(route.tags)]
CONSOLE_ROUTES = list_protected_routes(console_router)


def test_application_has_no_endpoint_outside_the_two_routers(app):
    def list_endpoints(routes):
        return {route.endpoint for route in iter_route_contexts(routes) if route.endpoint}

    assert list_endpoints(app.routes) == list_endpoints(api_router.routes + console_router.routes)


@parametrize_routes(API_ROUTES)
def test_missing_token_is_rejected(client, route):
    assert get_error(send_request(client, route)) == (401, "unauthenticated")


@parametrize_routes(API_ROUTES)
def test_expired_token_is_rejected(signed_in_client, session, route):
    session.execute(update(DeviceSession).values(expires_at=func.now()))
    session.commit()

    assert get_error(send_request(signed_in_client, route)) == (401, "unauthenticated")


@parametrize_routes(API_ROUTES)
def test_revoked_token_is_rejected(signed_in_client, route):
    signed_in_client.post("/auth/sign-out")

    assert get_error(send_request(signed_in_client, route)) == (401, "unauthenticated")


@parametrize_routes(ENTITLED_ROUTES)
def test_user_without_entitlement_is_refused(client, create_user, create_auth_headers, route):
    headers = create_auth_headers(create_user(entitled=False))

    assert get_error(send_request(client, route, headers=headers)) == (402, "subscription_required")


@parametrize_routes(ENTITLED_ROUTES)
def test_removed_member_is_refused(member_client, session, member, route):
    remove_member(session, member)
    session.commit()

    assert get_error(send_request(member_client, route)) == (403, "member_removed")


@parametrize_routes(CONSOLE_ROUTES)
def test_console_requires_administrators_cookie(member_client, route):
    assert send_request(member_client, route).headers["Location"] == "/console/sign-in"


@parametrize_routes([route for route in CONSOLE_ROUTES if "GET" not in route.methods])
def test_console_form_requires_csrf_token(console_client, route):
    assert send_request(console_client, route, data={"csrf_token": "wrong"}).status_code == 403
