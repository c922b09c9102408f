"""The rules that turn a trial, subscription or licence into permission to use the app."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from clearway.entitlements.schemas import EntitlementSource, EntitlementState
from clearway.errors import ClearwayError
from clearway.organisations.errors import LicenceExpiredError, MemberRemovedError

GRACE_PERIOD = timedelta(days=7)


class SubscriptionRequiredError(ClearwayError):
    code = "subscription_required"
    status_code = HTTPStatus.PAYMENT_REQUIRED


@dataclass(frozen=True)
class Access:
    source: EntitlementSource | None
    expires_at: datetime | None
    is_removed_member: bool = False

    @property
    def state(self) -> EntitlementState:
        now = datetime.now(UTC)
        if self.expires_at is None or self.is_removed_member:
            return EntitlementState.EXPIRED
        if now < self.expires_at:
            is_trial = self.source is EntitlementSource.TRIAL
            return EntitlementState.TRIAL if is_trial else EntitlementState.ACTIVE
        if self.source is EntitlementSource.INDIVIDUAL and now < self.expires_at + GRACE_PERIOD:
            return EntitlementState.GRACE
        return EntitlementState.EXPIRED

    @property
    def grace_ends_at(self) -> datetime | None:
        if self.expires_at and self.state is EntitlementState.GRACE:
            return self.expires_at + GRACE_PERIOD
        return None

    def check_membership(self) -> None:
        if self.is_removed_member:
            raise MemberRemovedError

    def check_entitlement(self) -> None:
        self.check_membership()
        if self.state is not EntitlementState.EXPIRED:
            return
        if self.source is EntitlementSource.ENTERPRISE:
            raise LicenceExpiredError
        raise SubscriptionRequiredError("The account has no running trial or subscription")
