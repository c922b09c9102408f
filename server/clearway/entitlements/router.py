from fastapi import APIRouter

from clearway.accounts.service import get_user, lock_user
from clearway.auth.dependencies import CurrentUser
from clearway.dependencies import AppPurchaseVerifier, AppSettings, DatabaseSession
from clearway.entitlements.schemas import Entitlement, ReceiptSubmission
from clearway.entitlements.service import describe_entitlement, grant_trial, redeem_receipt

router = APIRouter(tags=["entitlements"])


@router.get("/entitlement")
def get_entitlement(
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    verifier: AppPurchaseVerifier,
) -> Entitlement:
    """Return the entitlement. A removed member gets 403 `member_removed`."""
    user.access.check_membership()
    return describe_entitlement(session, settings, verifier, get_user(session, user.id))


@router.post("/trial")
def start_trial(
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    verifier: AppPurchaseVerifier,
) -> Entitlement:
    """Start the 14-day trial, once per address."""
    account = lock_user(session, user.id)
    grant_trial(session, settings, account)
    return describe_entitlement(session, settings, verifier, account)


@router.post("/receipts")
def submit_receipt(
    body: ReceiptSubmission,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    verifier: AppPurchaseVerifier,
) -> Entitlement:
    """Redeem the store's receipt of a purchase, renewal or restore."""
    account = lock_user(session, user.id)
    redeem_receipt(session, verifier, account, body.receipt)
    return describe_entitlement(session, settings, verifier, account)
