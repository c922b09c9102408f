"""The sample organisation and its test logins, which sign in through dev.oidc_provider."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.orm import Session

from clearway.organisations.members import add_member, appoint_administrator
from clearway.organisations.models import Organisation
from clearway.organisations.schemas import MemberFields
from clearway.organisations.service import add_domain, find_organisation
from dev.oidc_provider import CLIENT_ID, CLIENT_SECRET

SAMPLE_NAME = "Sample Ambulance Service"
SAMPLE_DOMAIN = "ambulance.example"
SAMPLE_MEMBER_NAMES = {
    "crew": "Ambulance crew",
    "rapid-response": "Rapid response car",
    "duty-officer": "Duty officer",
}
DEFAULT_SEAT_LIMIT = 25
LICENCE_DURATION = timedelta(days=365)


def create_organisation(session: Session, name: str, domain: str, issuer: str) -> Organisation:
    """Create an organisation whose administrator is admin@`domain`."""
    organisation = Organisation(
        name=name,
        seat_limit=DEFAULT_SEAT_LIMIT,
        licence_expires_at=datetime.now(UTC) + LICENCE_DURATION,
        oidc_issuer=issuer,
        oidc_client_id=CLIENT_ID,
        oidc_client_secret=CLIENT_SECRET,
    )
    session.add(organisation)
    add_domain(session, organisation, domain)
    appoint_administrator(session, organisation.id, f"admin@{domain}")
    return organisation


def seed_accounts(session: Session, issuer: str) -> Organisation:
    """Create the sample organisation unless it exists, and point it at the provider `issuer`."""
    organisation = find_organisation(session, SAMPLE_DOMAIN)
    if organisation is None:
        organisation = create_organisation(session, SAMPLE_NAME, SAMPLE_DOMAIN, issuer)
        for mailbox, name in SAMPLE_MEMBER_NAMES.items():
            fields = MemberFields(email=f"{mailbox}@{SAMPLE_DOMAIN}", name=name)
            add_member(session, organisation.id, fields)
    organisation.oidc_issuer = issuer
    return organisation
