"""Import of the operator's table of three-word addresses."""

from typing import Annotated, Self

from pydantic import BaseModel, Field, model_validator
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.csv_files import DECIMAL_COMMA, CsvRow, InvalidCsvError, read_all_rows
from clearway.three_words.codec import decode_address
from clearway.three_words.models import ImportedAddress
from clearway.three_words.schemas import ThreeWords

HEADER_ALIASES = {
    "words": ["three words", "three word address", "3 word address", "what3words", "w3w"],
    "lat": ["latitude"],
    "lon": ["longitude", "lng", "long"],
}


class AddressRow(BaseModel):
    """The bounds enclose the UK and Ireland, so they reject swapped coordinate columns."""

    words: ThreeWords
    lat: Annotated[float, Field(ge=49, le=61), DECIMAL_COMMA]
    lon: Annotated[float, Field(ge=-11, le=2), DECIMAL_COMMA]

    @model_validator(mode="after")
    def reject_clearway_words(self) -> Self:
        if decode_address(self.words) is not None:
            raise ValueError(f"{self.words} is already the Clearway words of a grid cell")
        return self


def remove_repeated_rows(rows: list[CsvRow[AddressRow]]) -> list[AddressRow]:
    first_rows: dict[str, CsvRow[AddressRow]] = {}
    for row in rows:
        first_row = first_rows.setdefault(row.value.words, row)
        if first_row.value != row.value:
            raise InvalidCsvError(
                f"Nothing was imported. Lines {first_row.line_number} and {row.line_number} "
                f"give {row.value.words} different positions."
            )
    return [row.value for row in first_rows.values()]


def import_addresses(session: Session, content: bytes) -> int:
    """Add or update every address of the CSV file `content`, and return their count."""
    addresses = remove_repeated_rows(read_all_rows(content, AddressRow, HEADER_ALIASES))
    if not addresses:
        raise InvalidCsvError("The file has a header but no addresses.")
    statement = insert(ImportedAddress)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[ImportedAddress.words],
            set_={"lat": statement.excluded.lat, "lon": statement.excluded.lon},
        ),
        [address.model_dump() for address in addresses],
    )
    return len(addresses)
