from http import HTTPStatus

from fastapi import APIRouter

from clearway.accounts.schemas import Account
from clearway.accounts.service import delete_user, get_user
from clearway.auth.dependencies import CurrentUser
from clearway.dependencies import DatabaseSession

router = APIRouter(tags=["accounts"])


@router.get("/account")
def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return Account.model_validate(get_user(session, user.id))


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    """Delete the account with its sessions, vehicles, places, regions and share events."""
    delete_user(session, user.id)
