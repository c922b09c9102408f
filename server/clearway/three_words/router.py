from fastapi import APIRouter

router = APIRouter(tags=["three_words"])
