import pytest
from sqlalchemy import select

from clearway.regions.builds import run_pack_build
from clearway.regions.models import RegionPack
from tests.support.osm import create_street_map


@pytest.fixture
def street_map(import_osm):
    osm_map = create_street_map()
    import_osm(osm_map)
    return osm_map


@pytest.fixture
def create_bbox():
    """Return the square that reaches `radius_m` from a point `east_m` east of the map's origin."""

    def create(radius_m=500, east_m=0):
        osm_map = create_street_map()
        south_west = osm_map.get_position((east_m - radius_m, -radius_m))
        north_east = osm_map.get_position((east_m + radius_m, radius_m))
        return [south_west["lon"], south_west["lat"], north_east["lon"], north_east["lat"]]

    return create


@pytest.fixture
def saved_region(signed_in_client, street_map, create_bbox):
    """The region with id "base"."""
    response = signed_in_client.put("/regions/base", json={"name": "Base", "bbox": create_bbox()})
    return response.raise_for_status().json()


@pytest.fixture
def queued_pack(signed_in_client, saved_region, session):
    signed_in_client.post("/regions/base/pack").raise_for_status()
    return session.scalars(select(RegionPack)).one()


@pytest.fixture
def run_builds(session, settings):
    """Deliver one build message for each pack, as the broker would."""

    def run():
        for pack_id in session.scalars(select(RegionPack.id)).all():
            run_pack_build(settings, pack_id)
        session.commit()

    return run


@pytest.fixture
def manifest(signed_in_client, queued_pack, run_builds):
    """The manifest of the built pack of region "base"."""
    run_builds()
    return signed_in_client.get("/regions/base/pack").json()["manifest"]
