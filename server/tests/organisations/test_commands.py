import pytest
from typer.testing import CliRunner

from clearway.organisations.commands import commands
from clearway.organisations.members import find_member, remove_member
from clearway.organisations.service import DomainInUseError, get_organisation

PROVIDER_OPTIONS = "--issuer https://id.fire.example --client-id clearway --client-secret secret"
CREATE_COMMAND = (
    "create-organisation 'Fire and Rescue' --administrator Chief@Fire.example "
    f"--seats 40 --until 2099-06-30 {PROVIDER_OPTIONS}"
)

pytestmark = pytest.mark.usefixtures("settings")


def run_command(arguments):
    return CliRunner().invoke(commands, arguments)


def test_created_organisation_is_listed_with_its_licence():
    run_command(CREATE_COMMAND)

    expected = "Fire and Rescue\tfire.example\t0 of 40 seats until 2099-06-30\tactive\n"
    assert run_command("list-organisations").output == expected


def test_created_organisation_has_first_administrator(session):
    run_command(CREATE_COMMAND)

    organisation = get_organisation(session, "fire.example")
    assert find_member(session, organisation.id, "chief@fire.example").is_administrator


def test_domain_belongs_to_one_organisation(create_organisation):
    create_organisation("fire.example")

    assert isinstance(run_command(CREATE_COMMAND).exception, DomainInUseError)


def test_issuer_must_use_https():
    result = run_command(CREATE_COMMAND.replace("https:", "http:"))

    assert "--issuer" in result.output
    assert result.exit_code == 2


def test_past_date_ends_licence(member_client):
    run_command("set-licence ambulance.example --until 2020-01-01")

    assert member_client.get("/entitlement").json()["organisation"]["licenceStatus"] == "expired"


def test_added_domain_leads_to_same_organisation(session, organisation):
    run_command("add-domain ambulance.example Air-Ambulance.example")

    assert get_organisation(session, "crew@air-ambulance.example") is organisation


def test_identity_provider_can_be_replaced(session, organisation):
    run_command(f"set-identity-provider ambulance.example {PROVIDER_OPTIONS}")

    session.refresh(organisation)
    assert organisation.oidc_issuer == "https://id.fire.example"


def test_add_administrator_restores_removed_member(session, member):
    remove_member(session, member)
    session.commit()

    run_command(f"add-administrator {member.email}")

    session.refresh(member)
    assert member.is_administrator
