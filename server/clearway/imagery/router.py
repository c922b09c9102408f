from fastapi import APIRouter

from clearway.imagery.schemas import StreetImage
from clearway.schemas import Position

router = APIRouter(prefix="/imagery", tags=["imagery"])


@router.post("/lookup")
def find_street_image(destination: Position) -> StreetImage:
    raise NotImplementedError
