from fastapi import APIRouter

router = APIRouter(tags=["map_features"])
