"""Parsers of the values that several commands take."""

from datetime import date, datetime, time
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from clearway.schemas import EmailAddress
from clearway.settings import StorageSettings


def parse_email(value: str) -> str:
    try:
        return TypeAdapter[str](EmailAddress).validate_python(value)
    except ValidationError as error:
        raise typer.BadParameter(f"{value!r} is not an email address") from error


def parse_end_of_day(value: str) -> datetime:
    """Return the last second of the ISO date `value` in MAP_TIME_ZONE."""
    try:
        day = date.fromisoformat(value)
    except ValueError as error:
        raise typer.BadParameter(f"{value!r} is not a date of the form YYYY-MM-DD") from error
    return datetime.combine(day, time(23, 59, 59), StorageSettings().map_time_zone)


LAST_DAY_OPTION = typer.Option(
    "--until", parser=parse_end_of_day, metavar="YYYY-MM-DD", help="The last day of access."
)
EmailArgument = Annotated[str, typer.Argument(parser=parse_email, metavar="EMAIL")]
