"""The seam behind which a store's receipt verification plugs in."""

from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Protocol

from clearway.errors import ClearwayError


class InvalidReceiptError(ClearwayError):
    code = "invalid_receipt"
    status_code = HTTPStatus.BAD_REQUEST


class PurchaseUnavailableError(ClearwayError):
    code = "purchase_unavailable"
    status_code = HTTPStatus.CONFLICT


@dataclass(frozen=True)
class VerifiedPurchase:
    subscription_id: str
    """The store's identifier that stays the same across renewals."""
    expires_at: datetime


class PurchaseVerifier(Protocol):
    is_available: bool

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Return the purchase that `receipt` proves, or raise InvalidReceiptError."""


class UnavailablePurchaseVerifier:
    """The verifier of a deployment with no store adapter. It rejects every receipt."""

    is_available = False

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        raise PurchaseUnavailableError("This server has no store adapter to verify receipts")
