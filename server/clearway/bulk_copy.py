"""Streaming of rows into a table with COPY."""

from collections.abc import Iterable, Sequence

from psycopg import sql
from sqlalchemy.orm import Session


def copy_rows(session: Session, table_name: str, rows: Iterable[Sequence[object]]) -> None:
    """Append `rows`, each in the table's column order, within the transaction of `session`."""
    statement = sql.SQL("COPY {} FROM STDIN").format(sql.Identifier(table_name))
    with session.connection().connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
