"""Organisations, their domains and their licences."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.errors import ClearwayError
from clearway.live_updates.publishing import publish_to_organisation
from clearway.live_updates.schemas import EntitlementChanged
from clearway.organisations.models import Organisation, OrganisationDomain


class OrganisationNotFoundError(ClearwayError):
    code = "organisation_not_found"
    status_code = HTTPStatus.NOT_FOUND


class DomainInUseError(ClearwayError):
    code = "domain_in_use"
    status_code = HTTPStatus.CONFLICT


def get_domain_name(email_or_domain: str) -> str:
    return email_or_domain.rpartition("@")[2].lower()


def find_organisation(session: Session, email_or_domain: str) -> Organisation | None:
    statement = select(Organisation).join(Organisation.domains)
    return session.scalar(
        statement.where(OrganisationDomain.name == get_domain_name(email_or_domain))
    )


def get_organisation(session: Session, email_or_domain: str) -> Organisation:
    organisation = find_organisation(session, email_or_domain)
    if organisation is None:
        domain_name = get_domain_name(email_or_domain)
        raise OrganisationNotFoundError(f"No organisation has the domain {domain_name}")
    return organisation


def lock_organisation(session: Session, organisation_id: UUID) -> Organisation:
    """Return the organisation, serialising seat and role changes until the transaction ends."""
    return session.get_one(
        Organisation, organisation_id, with_for_update={"key_share": True}, populate_existing=True
    )


def add_domain(session: Session, organisation: Organisation, domain_name: str) -> None:
    owner = find_organisation(session, domain_name)
    if owner is None:
        organisation.domains.append(OrganisationDomain(name=domain_name))
        session.flush()
    elif owner is not organisation:
        raise DomainInUseError(f"The domain {domain_name} already belongs to {owner.name}")


def update_licence(
    session: Session, organisation: Organisation, seat_limit: int, expires_at: datetime
) -> None:
    """Replace the licence. Devices already signed in keep their seats above a lower limit."""
    organisation.seat_limit = seat_limit
    organisation.licence_expires_at = expires_at
    publish_to_organisation(session, organisation.id, EntitlementChanged())
