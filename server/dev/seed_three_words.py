"""Imports the example address that what3words publishes, as `clearway import-three-words` does."""

from sqlalchemy.orm import Session

from clearway.three_words.importer import import_addresses

EXAMPLE_CSV = b"words,lat,lon\nfilled.count.soap,51.520847,-0.195521\n"


def seed_three_words(session: Session) -> None:
    import_addresses(session, EXAMPLE_CSV)
