from enum import StrEnum
from uuid import UUID

from clearway.schemas import ApiModel


class LicenceStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"


class MemberRole(StrEnum):
    MEMBER = "member"
    ADMINISTRATOR = "administrator"


class OrganisationSummary(ApiModel):
    id: UUID
    name: str
    seat_limit: int
    seats_used: int
    licence_status: LicenceStatus
