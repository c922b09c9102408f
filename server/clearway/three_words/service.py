"""Resolution of three-word addresses, from the imported table and from the Clearway grid."""

from http import HTTPStatus

from sqlalchemy.orm import Session

from clearway.errors import ClearwayError
from clearway.routing.errors import OutsideCoverageError
from clearway.routing.graph import Graph
from clearway.routing.road_stretches import find_road_stretch
from clearway.schemas import Position
from clearway.three_words.codec import decode_address, encode_position
from clearway.three_words.models import ImportedAddress
from clearway.three_words.schemas import ThreeWordAddress, ThreeWordSource


class ThreeWordsNotFoundError(ClearwayError):
    code = "three_words_not_found"
    status_code = HTTPStatus.NOT_FOUND


def resolve_address(session: Session, graph: Graph, words: str) -> ThreeWordAddress:
    """Return the exact match for `words`. A similar address is never offered in its place."""
    if imported := session.get(ImportedAddress, words):
        return ThreeWordAddress(
            words=words, lat=imported.lat, lon=imported.lon, source=ThreeWordSource.IMPORTED
        )
    position = decode_address(words)
    if position is None:
        raise ThreeWordsNotFoundError("words is neither an imported address nor Clearway words")
    try:
        find_road_stretch(graph, position)
    except OutsideCoverageError as error:
        raise ThreeWordsNotFoundError("words names a cell outside the map's coverage") from error
    return ThreeWordAddress(words=words, source=ThreeWordSource.CLEARWAY, **position.model_dump())


def get_clearway_address(position: Position) -> ThreeWordAddress:
    words = encode_position(position)
    if words is None:
        raise ThreeWordsNotFoundError("The position is outside the grid of the UK and Ireland")
    return ThreeWordAddress(words=words, source=ThreeWordSource.CLEARWAY, **position.model_dump())
