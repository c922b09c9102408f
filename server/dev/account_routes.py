"""Unauthenticated routes with which end-to-end tests arrange accounts."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from fastapi import APIRouter

from clearway.accounts.service import lock_or_create_user
from clearway.dependencies import DatabaseSession
from clearway.entitlements.models import PersonalEntitlement
from clearway.entitlements.schemas import EntitlementSource
from clearway.entitlements.service import set_personal_entitlement, summarise_organisation
from clearway.errors import NotFoundError
from clearway.organisations.members import add_member, find_member, remove_member
from clearway.organisations.schemas import MemberFields, OrganisationSummary
from clearway.organisations.service import find_organisation, get_organisation, update_licence
from clearway.schemas import ApiModel, EmailAddress
from dev.seed_accounts import DEFAULT_SEAT_LIMIT, LICENCE_DURATION, create_organisation


class EntitlementExpiry(ApiModel):
    email: EmailAddress
    days_ago: float = 30


class OrganisationFields(ApiModel):
    domain: str
    name: str = "Test Ambulance Service"
    seat_limit: int = DEFAULT_SEAT_LIMIT
    licence_expired: bool = False


def expire_entitlement(body: EntitlementExpiry, session: DatabaseSession) -> None:
    user = lock_or_create_user(session, body.email)
    current = session.get(PersonalEntitlement, user.id)
    source = current.source if current else EntitlementSource.TRIAL
    expires_at = datetime.now(UTC) - timedelta(days=body.days_ago)
    set_personal_entitlement(session, user.id, source, expires_at)


def add_member_by_email(body: MemberFields, session: DatabaseSession) -> None:
    add_member(session, get_organisation(session, body.email).id, body)


def remove_member_by_email(body: MemberFields, session: DatabaseSession) -> None:
    member = find_member(session, get_organisation(session, body.email).id, body.email)
    if member is None:
        raise NotFoundError(f"No member has email={body.email}")
    remove_member(session, member)


def create_account_router(issuer: str) -> APIRouter:
    """Return the routes. Organisations that they create sign in through the provider `issuer`."""
    router = APIRouter(prefix="/dev/accounts", include_in_schema=False)
    router.post("/expire-entitlement", status_code=HTTPStatus.NO_CONTENT)(expire_entitlement)
    router.post("/add-member", status_code=HTTPStatus.NO_CONTENT)(add_member_by_email)
    router.post("/remove-member", status_code=HTTPStatus.NO_CONTENT)(remove_member_by_email)

    @router.post("/organisations")
    def save_organisation(
        body: OrganisationFields, session: DatabaseSession
    ) -> OrganisationSummary:
        organisation = find_organisation(session, body.domain)
        if organisation is None:
            organisation = create_organisation(session, body.name, body.domain.lower(), issuer)
        remaining = -timedelta(days=1) if body.licence_expired else LICENCE_DURATION
        update_licence(session, organisation, body.seat_limit, datetime.now(UTC) + remaining)
        return summarise_organisation(session, organisation)

    return router
