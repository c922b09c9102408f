"""The operator's commands for organisations. An organisation is named by any of its domains."""

from datetime import datetime
from typing import Annotated

import typer
from sqlalchemy import select

from clearway.command_options import LAST_DAY_OPTION, EmailArgument, parse_email
from clearway.console.audit import record_operator_action
from clearway.database import open_session
from clearway.organisations.members import appoint_administrator
from clearway.organisations.models import Organisation
from clearway.organisations.seats import count_seats_used
from clearway.organisations.service import (
    add_domain,
    get_domain_name,
    get_organisation,
    update_licence,
)
from clearway.settings import StorageSettings, is_secure_url

commands = typer.Typer()


def parse_domain(value: str) -> str:
    try:
        return get_domain_name(parse_email(f"postmaster@{value.removeprefix('@')}"))
    except typer.BadParameter as error:
        raise typer.BadParameter(f"{value!r} is not a domain name") from error


def parse_issuer(value: str) -> str:
    if not is_secure_url(value):
        raise typer.BadParameter(f"{value!r} is not an https:// URL")
    return value


DomainArgument = Annotated[
    str, typer.Argument(parser=parse_domain, help="An email domain of the organisation.")
]
IssuerOption = Annotated[
    str, typer.Option(parser=parse_issuer, metavar="URL", help="The OpenID Connect issuer.")
]
ClientIdOption = Annotated[str, typer.Option(help="Clearway's client id at the issuer.")]
ClientSecretOption = Annotated[
    str, typer.Option(envvar="OIDC_CLIENT_SECRET", prompt=True, hide_input=True)
]
SEATS_OPTION = typer.Option(min=1, max=1_000_000, help="How many devices may be signed in.")


def format_licence(organisation: Organisation) -> str:
    last_day = organisation.licence_expires_at.astimezone(StorageSettings().map_time_zone).date()
    return f"{organisation.seat_limit} seats until {last_day}"


@commands.command()
def create_organisation(
    name: str,
    administrator: Annotated[
        str,
        typer.Option(
            parser=parse_email, metavar="EMAIL", help="Its domain becomes the organisation's."
        ),
    ],
    seats: Annotated[int, SEATS_OPTION],
    expires_at: Annotated[datetime, LAST_DAY_OPTION],
    issuer: IssuerOption,
    client_id: ClientIdOption,
    client_secret: ClientSecretOption,
) -> None:
    """Create an organisation with its licence, identity provider and first administrator."""
    with open_session(StorageSettings()) as session:
        organisation = Organisation(
            name=name,
            seat_limit=seats,
            licence_expires_at=expires_at,
            oidc_issuer=issuer,
            oidc_client_id=client_id,
            oidc_client_secret=client_secret,
        )
        session.add(organisation)
        add_domain(session, organisation, get_domain_name(administrator))
        appoint_administrator(session, organisation.id, administrator)
        licence = format_licence(organisation)
        record_operator_action(session, organisation, "Created the organisation", licence)
    print(f"Created {name} for @{get_domain_name(administrator)} with {licence}")


@commands.command()
def set_licence(
    domain: DomainArgument,
    seats: Annotated[int | None, SEATS_OPTION] = None,
    expires_at: Annotated[datetime | None, LAST_DAY_OPTION] = None,
) -> None:
    """Change a licence's seats, last day or both. A past day ends the licence."""
    if seats is None and expires_at is None:
        raise typer.BadParameter("pass --seats, --until or both")
    with open_session(StorageSettings()) as session:
        organisation = get_organisation(session, domain)
        update_licence(
            session,
            organisation,
            seats or organisation.seat_limit,
            expires_at or organisation.licence_expires_at,
        )
        licence = format_licence(organisation)
        record_operator_action(session, organisation, "Changed the licence", licence)
    print(f"{organisation.name} has {licence}")


@commands.command()
def set_identity_provider(
    domain: DomainArgument,
    issuer: IssuerOption,
    client_id: ClientIdOption,
    client_secret: ClientSecretOption,
) -> None:
    """Replace an organisation's OpenID Connect settings, e.g. to rotate the client secret."""
    with open_session(StorageSettings()) as session:
        organisation = get_organisation(session, domain)
        organisation.oidc_issuer = issuer
        organisation.oidc_client_id = client_id
        organisation.oidc_client_secret = client_secret
        record_operator_action(session, organisation, "Changed the identity provider", issuer)
    print(f"{organisation.name} signs in through {issuer}")


@commands.command("add-domain")
def add_organisation_domain(
    domain: DomainArgument, new_domain: Annotated[str, typer.Argument(parser=parse_domain)]
) -> None:
    """Give an organisation another email domain. Subdomains are not implied."""
    with open_session(StorageSettings()) as session:
        organisation = get_organisation(session, domain)
        add_domain(session, organisation, new_domain)
        record_operator_action(session, organisation, "Added a domain", new_domain)
    print(f"Addresses at @{new_domain} sign in through {organisation.name}")


@commands.command()
def add_administrator(email: EmailArgument) -> None:
    """Make EMAIL an administrator of the organisation that has its domain."""
    with open_session(StorageSettings()) as session:
        organisation = get_organisation(session, email)
        appoint_administrator(session, organisation.id, email)
        record_operator_action(session, organisation, "Added an administrator", email)
    print(f"{email} is an administrator of {organisation.name}")


@commands.command()
def list_organisations() -> None:
    """Print each organisation's name, domains, seat use and licence, separated by tabs."""
    with open_session(StorageSettings()) as session:
        for organisation in session.scalars(select(Organisation).order_by(Organisation.name)):
            seats_used = count_seats_used(session, organisation.id)
            print(
                organisation.name,
                ",".join(organisation.domain_names),
                f"{seats_used} of {format_licence(organisation)}",
                organisation.licence_status,
                sep="\t",
            )
