"""Import of members from CSV. It only adds: existing and removed members are left as they are."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, field
from itertools import islice
from typing import Self

from pydantic import ValidationError, field_validator, model_validator
from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.csv_files import CsvRow, CsvRowError, InvalidCsvError, read_csv
from clearway.organisations.members import check_email_domain, format_domain_suffixes
from clearway.organisations.models import Member, Organisation
from clearway.organisations.schemas import (
    MAX_MEMBER_NAME_LENGTH,
    MemberFields,
    MemberName,
    MemberRole,
)
from clearway.organisations.service import lock_organisation

MAX_IMPORT_ROW_COUNT = 10_000
HEADER_ALIASES = {
    "email": ["email address", "work email", "work email address", "mail", "emails"],
    "name": ["full name", "display name"],
    "first_name": ["forename", "given name"],
    "last_name": ["surname", "family name"],
}
ROLE_BY_SPELLING = {"admin": MemberRole.ADMINISTRATOR} | {role.value: role for role in MemberRole}


class MemberCsvRow(MemberFields):
    first_name: MemberName = ""
    last_name: MemberName = ""

    @field_validator("email", mode="wrap")
    @classmethod
    def parse_email(cls, cell: str, validate: Callable[[str], str]) -> str:
        try:
            return validate(cell)
        except ValidationError as error:
            raise ValueError("not a valid email address") from error

    @field_validator("role", mode="before")
    @classmethod
    def parse_role(cls, cell: str) -> MemberRole:
        if cell.lower() not in ROLE_BY_SPELLING:
            raise ValueError("use “member” or “administrator”, or leave it empty")
        return ROLE_BY_SPELLING[cell.lower()]

    @model_validator(mode="after")
    def join_names(self) -> Self:
        name = self.name or f"{self.first_name} {self.last_name}"
        self.name = " ".join(name.split())[:MAX_MEMBER_NAME_LENGTH]
        return self


@dataclass
class ImportPreview:
    new_rows: list[CsvRow[MemberCsvRow]] = field(default_factory=list)
    existing_count: int = 0
    errors: list[CsvRowError] = field(default_factory=list)


def index_members_by_email(session: Session, organisation: Organisation) -> Mapping[str, Member]:
    members = session.scalars(select(Member).filter_by(organisation_id=organisation.id))
    return {member.email: member for member in members}


def read_member_rows(content: bytes) -> list[CsvRow[MemberCsvRow] | CsvRowError]:
    rows = list(islice(read_csv(content, MemberCsvRow, HEADER_ALIASES), MAX_IMPORT_ROW_COUNT + 1))
    if not rows:
        raise InvalidCsvError("The file has a header but no members under it.")
    if len(rows) > MAX_IMPORT_ROW_COUNT:
        raise InvalidCsvError(
            f"The file has more than {MAX_IMPORT_ROW_COUNT:,} rows. Split it into smaller files."
        )
    return rows


def find_row_problem(organisation: Organisation, email: str, member: Member | None) -> str | None:
    if not organisation.owns_address(email):
        return f"must end in {format_domain_suffixes(organisation)}"
    if member is not None and member.removed_at is not None:
        return "was removed, and can be restored under Members"
    return None


def preview_import(session: Session, organisation: Organisation, content: bytes) -> ImportPreview:
    members = index_members_by_email(session, organisation)
    preview = ImportPreview()
    first_line_numbers: dict[str, int] = {}
    for row in read_member_rows(content):
        if isinstance(row, CsvRowError):
            preview.errors.append(row)
            continue
        email = row.value.email
        first_line_number = first_line_numbers.setdefault(email, row.line_number)
        problem = find_row_problem(organisation, email, members.get(email))
        if first_line_number != row.line_number:
            problem = f"is already on line {first_line_number}"
        if problem:
            preview.errors.append(CsvRowError(row.line_number, f"email “{email}”: {problem}"))
        elif email in members:
            preview.existing_count += 1
        else:
            preview.new_rows.append(row)
    return preview


def import_members(
    session: Session, organisation: Organisation, rows: Iterable[MemberFields]
) -> list[Member]:
    """Add and return a member for each address in `rows` that the organisation has no record of."""
    lock_organisation(session, organisation.id)
    known_members = index_members_by_email(session, organisation)
    new_rows = {row.email: row for row in rows if row.email not in known_members}
    for email in new_rows:
        check_email_domain(organisation, email)
    members = [
        Member(organisation_id=organisation.id, email=row.email, name=row.name, role=row.role)
        for row in new_rows.values()
    ]
    session.add_all(members)
    return members
