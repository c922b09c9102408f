import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from sqlalchemy import Select
from sqlalchemy.orm import Session

from clearway.database import count_rows

PAGE_SIZE = 50

ItemT = TypeVar("ItemT")
PageNumber = Annotated[int, Query(alias="page", ge=1)]


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    number: int
    page_count: int
    total_count: int


def get_page(session: Session, statement: Select[ItemT], page_number: int) -> Page[ItemT]:
    """Return one page of the ordered `statement`. A number past the end gives the last page."""
    total_count = count_rows(session, statement)
    page_count = max(1, math.ceil(total_count / PAGE_SIZE))
    number = min(page_number, page_count)
    items = session.scalars(statement.limit(PAGE_SIZE).offset((number - 1) * PAGE_SIZE)).all()
    return Page(items, number, page_count, total_count)
