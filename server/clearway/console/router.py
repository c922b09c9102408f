"""The route table of the console."""

from fastapi import APIRouter

from clearway.console.member_import_pages import router as member_import_router
from clearway.console.member_list_pages import router as member_list_router
from clearway.console.member_pages import router as member_router
from clearway.console.organisation_pages import router as organisation_router
from clearway.console.sign_in_pages import router as sign_in_router
from clearway.imagery.console import router as imagery_router
from clearway.sharing.console import router as sharing_router
from clearway.traffic.console import router as traffic_router

router = APIRouter(include_in_schema=False)

for page_router in (
    sign_in_router,
    organisation_router,
    member_list_router,
    member_import_router,
    member_router,
    traffic_router,
    imagery_router,
    sharing_router,
):
    router.include_router(page_router, prefix="/console")
