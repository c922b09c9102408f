from datetime import datetime
from typing import Annotated

import typer

from clearway.accounts.service import lock_or_create_user
from clearway.auth.sign_in import check_personal_address
from clearway.command_options import LAST_DAY_OPTION, EmailArgument
from clearway.database import open_session
from clearway.entitlements.schemas import EntitlementSource
from clearway.entitlements.service import set_personal_entitlement
from clearway.settings import StorageSettings

commands = typer.Typer()


@commands.command()
def grant_entitlement(
    email: EmailArgument, expires_at: Annotated[datetime, LAST_DAY_OPTION]
) -> None:
    """Give a personal account an individual subscription, creating the account if necessary."""
    with open_session(StorageSettings()) as session:
        check_personal_address(session, email)
        user = lock_or_create_user(session, email)
        set_personal_entitlement(session, user.id, EntitlementSource.INDIVIDUAL, expires_at)
    print(f"{email} is subscribed until {expires_at.date()}")
