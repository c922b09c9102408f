"""The base class and the field types shared by every API schema."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# PostgreSQL's text type cannot store U+0000.
UserText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
# Generated on the phone, so that a record made offline can be sent twice and stored once.
ClientId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class ApiModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
        # A traceback in the log would otherwise quote coordinates and search text.
        hide_input_in_errors=True,
    )


class Position(ApiModel):
    """A WGS 84 position in decimal degrees."""

    lat: Latitude
    lon: Longitude


class ErrorDetail(ApiModel):
    code: str
    message: str


class ErrorResponse(ApiModel):
    error: ErrorDetail
