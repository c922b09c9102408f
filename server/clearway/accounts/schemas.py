from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from clearway.schemas import ApiModel


class AuthMethod(StrEnum):
    EMAIL = "email"
    SSO = "sso"


class Account(ApiModel):
    id: UUID
    auth_method: AuthMethod
    email: str
    organisation_id: UUID | None = Field(serialization_alias="orgId")
    created_at: datetime
