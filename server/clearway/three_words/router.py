from fastapi import APIRouter

from clearway.schemas import Position
from clearway.three_words.schemas import ThreeWordAddress, ThreeWordLookupRequest, ThreeWordMatch

router = APIRouter(prefix="/three-words", tags=["three_words"])


@router.post("/lookup")
def look_up_three_words(body: ThreeWordLookupRequest) -> ThreeWordMatch:
    raise NotImplementedError


@router.post("/reverse")
def get_three_words(position: Position) -> ThreeWordAddress:
    raise NotImplementedError
