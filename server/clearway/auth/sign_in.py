"""The step from a proven address to a signed-in device."""

from http import HTTPStatus

from sqlalchemy import delete
from sqlalchemy.orm import Session

from clearway.accounts.service import lock_or_create_user
from clearway.auth.models import DeviceSession
from clearway.auth.schemas import Device, WorkIdentity
from clearway.auth.sessions import create_device_session
from clearway.errors import ClearwayError
from clearway.organisations.errors import LicenceExpiredError
from clearway.organisations.members import admit_member
from clearway.organisations.schemas import LicenceStatus
from clearway.organisations.seats import check_seat_available
from clearway.organisations.service import find_organisation, get_domain_name, lock_organisation


class SsoRequiredError(ClearwayError):
    code = "sso_required"
    status_code = HTTPStatus.CONFLICT


class InvalidCodeError(ClearwayError):
    code = "invalid_code"
    status_code = HTTPStatus.BAD_REQUEST


def check_personal_address(session: Session, email: str) -> None:
    if find_organisation(session, email) is not None:
        raise SsoRequiredError(
            f"The domain {get_domain_name(email)} belongs to an organisation and signs in by SSO"
        )


def sign_in_individual(session: Session, email: str, device: Device) -> DeviceSession:
    check_personal_address(session, email)
    return create_device_session(session, lock_or_create_user(session, email).id, device)


def sign_in_member(session: Session, identity: WorkIdentity, device: Device) -> DeviceSession:
    """Give `device` a seat. The organisation's lock makes counting and taking it one step."""
    organisation = lock_organisation(session, identity.organisation_id)
    member = admit_member(session, organisation, identity.email, identity.name)
    if organisation.licence_status is LicenceStatus.EXPIRED:
        raise LicenceExpiredError
    check_seat_available(session, organisation, member, device.id)

    user = lock_or_create_user(session, identity.email)
    if user.organisation_id is None:
        # Sessions from before the domain was registered never passed the seat check.
        session.execute(delete(DeviceSession).filter_by(user_id=user.id))
        user.organisation_id = organisation.id
    return create_device_session(session, user.id, device)
