from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Header, Path
from fastapi.responses import FileResponse

from clearway.auth.dependencies import EntitledUser
from clearway.dependencies import AppSettings, DatabaseEngine, DatabaseSession
from clearway.errors import NotFoundError
from clearway.map_import.versions import get_active_map_version
from clearway.rate_limits import RateLimit, enforce_rate_limit
from clearway.regions.pack_files import get_pack_path
from clearway.regions.packs import (
    PackChangedError,
    find_downloadable_manifest,
    get_or_queue_pack,
    get_pack,
)
from clearway.regions.schemas import (
    AccountRegion,
    PackBuild,
    RegionArea,
    RegionEstimate,
    RegionFields,
    RegionList,
)
from clearway.regions.service import (
    delete_account_region,
    estimate_new_region,
    list_account_regions,
    save_account_region,
)
from clearway.regions.tasks import dispatch_pack_build
from clearway.schemas import ClientId

ESTIMATE_RATE_LIMIT = RateLimit("region_estimates", 120, timedelta(minutes=1))
PACK_REQUEST_RATE_LIMIT = RateLimit("region_pack_requests", 200, timedelta(hours=1))

RegionId = Annotated[ClientId, Path(alias="regionId")]

router = APIRouter(prefix="/regions", tags=["regions"])


class PackFileResponse(FileResponse):
    media_type = "application/octet-stream"


def limit_estimate_rate(user: EntitledUser, engine: DatabaseEngine) -> None:
    enforce_rate_limit(engine, ESTIMATE_RATE_LIMIT, user.id)


def limit_pack_request_rate(user: EntitledUser, engine: DatabaseEngine) -> None:
    enforce_rate_limit(engine, PACK_REQUEST_RATE_LIMIT, user.id)


@router.get("")
def list_regions(user: EntitledUser, session: DatabaseSession) -> RegionList:
    return RegionList(
        data_version=get_active_map_version(session).data_version,
        regions=list_account_regions(session, user.id),
    )


@router.post("/estimate", dependencies=[Depends(limit_estimate_rate)])
def estimate_region(
    body: RegionArea, user: EntitledUser, session: DatabaseSession, settings: AppSettings
) -> RegionEstimate:
    """Estimate a new region's size and suggest its name, or refuse it as saving it would.

    The refusals are `region_too_large`, `total_too_large`, `too_many_regions` and `no_map_data`.
    """
    return estimate_new_region(session, settings, user.id, body.bbox)


@router.put("/{regionId}", dependencies=[Depends(limit_estimate_rate)])
def save_region(
    region_id: RegionId,
    body: RegionFields,
    user: EntitledUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> AccountRegion:
    """Create or rename a region."""
    return save_account_region(session, settings, user.id, region_id, body)


@router.delete("/{regionId}", status_code=HTTPStatus.NO_CONTENT)
def delete_region(region_id: RegionId, user: EntitledUser, session: DatabaseSession) -> None:
    """Delete a region and its pack. An unknown id succeeds, so retries are safe."""
    delete_account_region(session, user.id, region_id)


@router.post("/{regionId}/pack", dependencies=[Depends(limit_pack_request_rate)])
def request_region_pack(
    region_id: RegionId,
    user: EntitledUser,
    session: DatabaseSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> PackBuild:
    """Return the build of the region's pack for the active map, starting one if needed."""
    pack = get_or_queue_pack(session, settings, user.id, region_id)
    if pack.status == "queued":
        # Runs after the commit, so that the worker finds the row.
        background_tasks.add_task(dispatch_pack_build, settings, pack.id)
    return PackBuild.model_validate(pack)


@router.get("/{regionId}/pack")
def get_region_pack(region_id: RegionId, user: EntitledUser, session: DatabaseSession) -> PackBuild:
    return PackBuild.model_validate(get_pack(session, user.id, region_id))


@router.get("/{regionId}/pack/file", response_class=PackFileResponse)
def get_region_pack_file(
    region_id: RegionId,
    user: EntitledUser,
    session: DatabaseSession,
    settings: AppSettings,
    if_match: Annotated[str | None, Header()] = None,
) -> PackFileResponse:
    """Send the pack, or one `Range` of it. `If-Match` prevents mixing ranges of two files."""
    pack = get_pack(session, user.id, region_id)
    manifest = find_downloadable_manifest(settings, pack)
    if manifest is None:
        raise NotFoundError(f"The pack of region_id={region_id} has no file")
    etag = f'"{manifest.sha256}"'
    if if_match not in (None, etag):
        raise PackChangedError(f"If-Match differs from the current ETag {etag}")
    return PackFileResponse(
        get_pack_path(settings, pack),
        media_type=PackFileResponse.media_type,
        headers={"ETag": etag, "Cache-Control": "no-store, no-transform"},
    )
