from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.accounts.models import User
from clearway.accounts.service import hash_email
from clearway.entitlements.access import Access
from clearway.entitlements.models import PersonalEntitlement, Purchase, TrialClaim
from clearway.entitlements.purchase_verifier import PurchaseUnavailableError, PurchaseVerifier
from clearway.entitlements.schemas import Entitlement, EntitlementSource
from clearway.errors import ClearwayError
from clearway.live_updates.publishing import publish_to_user
from clearway.live_updates.schemas import EntitlementChanged
from clearway.organisations.models import Organisation
from clearway.organisations.schemas import OrganisationSummary
from clearway.organisations.seats import count_seats_used
from clearway.settings import Settings

TRIAL_DURATION = timedelta(days=14)


class TrialUnavailableError(ClearwayError):
    code = "trial_unavailable"
    status_code = HTTPStatus.CONFLICT


class ReceiptAlreadyUsedError(ClearwayError):
    code = "receipt_already_used"
    status_code = HTTPStatus.CONFLICT


def set_personal_entitlement(
    session: Session, user_id: UUID, source: EntitlementSource, expires_at: datetime
) -> None:
    session.merge(PersonalEntitlement(user_id=user_id, source=source, expires_at=expires_at))
    publish_to_user(session, user_id, EntitlementChanged())


def is_trial_available(session: Session, settings: Settings, user: User) -> bool:
    return (
        user.organisation_id is None
        and session.get(PersonalEntitlement, user.id) is None
        and session.get(TrialClaim, hash_email(settings, user.email)) is None
    )


def grant_trial(session: Session, settings: Settings, user: User) -> None:
    """Start the trial. `user` must be locked, so that concurrent requests grant it once."""
    if not is_trial_available(session, settings, user):
        raise TrialUnavailableError("Only a personal address that has had no access gets a trial")
    session.add(TrialClaim(email_hash=hash_email(settings, user.email)))
    expires_at = datetime.now(UTC) + TRIAL_DURATION
    set_personal_entitlement(session, user.id, EntitlementSource.TRIAL, expires_at)


def redeem_receipt(session: Session, verifier: PurchaseVerifier, user: User, receipt: str) -> None:
    """Bind the receipt's subscription to the locked `user`. Access is never shortened."""
    if user.organisation_id is not None:
        raise PurchaseUnavailableError("A work account's access comes from its organisation")
    purchase = verifier.verify_receipt(receipt)
    session.execute(
        insert(Purchase)
        .values(subscription_id=purchase.subscription_id, user_id=user.id)
        .on_conflict_do_nothing()
    )
    if session.get_one(Purchase, purchase.subscription_id).user_id != user.id:
        raise ReceiptAlreadyUsedError("The receipt's subscription belongs to another account")
    current = session.get(PersonalEntitlement, user.id)
    if current is None or current.expires_at < purchase.expires_at:
        source = EntitlementSource.INDIVIDUAL
        set_personal_entitlement(session, user.id, source, purchase.expires_at)


def summarise_organisation(session: Session, organisation: Organisation) -> OrganisationSummary:
    return OrganisationSummary(
        id=organisation.id,
        name=organisation.name,
        seat_limit=organisation.seat_limit,
        seats_used=count_seats_used(session, organisation.id),
        licence_status=organisation.licence_status,
    )


def describe_entitlement(
    session: Session, settings: Settings, verifier: PurchaseVerifier, user: User
) -> Entitlement:
    """Return the entitlement of a personal user or of a member who is not removed."""
    organisation = session.get(Organisation, user.organisation_id) if user.organisation_id else None
    if organisation:
        access = Access(EntitlementSource.ENTERPRISE, organisation.licence_expires_at)
    elif personal := session.get(PersonalEntitlement, user.id):
        access = Access(personal.source, personal.expires_at)
    else:
        access = Access(source=None, expires_at=None)
    return Entitlement(
        user_id=user.id,
        state=access.state,
        source=access.source,
        expires_at=access.expires_at,
        grace_ends_at=access.grace_ends_at,
        last_checked_at=datetime.now(UTC),
        trial_available=is_trial_available(session, settings, user),
        purchase_available=verifier.is_available and organisation is None,
        organisation=summarise_organisation(session, organisation) if organisation else None,
    )
