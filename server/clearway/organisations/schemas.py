from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from clearway.schemas import ApiModel, EmailAddress, UserText

MAX_MEMBER_NAME_LENGTH = 100

MemberName = Annotated[UserText, Field(max_length=MAX_MEMBER_NAME_LENGTH)]


class LicenceStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"


class MemberRole(StrEnum):
    MEMBER = "member"
    ADMINISTRATOR = "administrator"


class MemberFields(BaseModel):
    email: EmailAddress
    name: MemberName = ""
    role: MemberRole = MemberRole.MEMBER


class OrganisationSummary(ApiModel):
    id: UUID
    name: str
    seat_limit: int
    seats_used: int
    licence_status: LicenceStatus
