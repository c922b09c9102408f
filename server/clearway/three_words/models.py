from sqlalchemy.orm import Mapped, mapped_column

from clearway.database import Base


class ImportedAddress(Base):
    """A three-word address of another scheme, from the operator's CSV file."""

    __tablename__ = "imported_three_word_addresses"

    words: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
