from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from clearway.organisations.schemas import OrganisationSummary
from clearway.schemas import ApiModel, UserText

MAX_RECEIPT_LENGTH = 100_000


class EntitlementSource(StrEnum):
    TRIAL = "trial"
    INDIVIDUAL = "individual"
    ENTERPRISE = "enterprise"


class EntitlementState(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class Entitlement(ApiModel):
    user_id: UUID
    state: EntitlementState
    source: EntitlementSource | None
    """Null until the account has started its trial or subscribed."""
    expires_at: datetime | None
    grace_ends_at: datetime | None
    """When access ends. Set only in the `grace` state."""
    last_checked_at: datetime
    trial_available: bool
    purchase_available: bool
    """False if this server cannot verify store receipts, and for work accounts."""
    organisation: OrganisationSummary | None


class ReceiptSubmission(ApiModel):
    receipt: Annotated[UserText, Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)]
