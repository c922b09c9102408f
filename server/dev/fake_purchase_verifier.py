"""The verifier of the receipts that the app's FakeBilling issues: `fake-receipt:<any id>`."""

import re
from datetime import UTC, datetime, timedelta

from clearway.entitlements.purchase_verifier import InvalidReceiptError, VerifiedPurchase

RECEIPT_PATTERN = re.compile(r"fake-receipt:\S{1,200}")
SUBSCRIPTION_PERIOD = timedelta(days=30)


class FakePurchaseVerifier:
    is_available = True

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        if not RECEIPT_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError(f"receipt does not match {RECEIPT_PATTERN.pattern}")
        return VerifiedPurchase(receipt, datetime.now(UTC) + SUBSCRIPTION_PERIOD)
