"""The categories of places, and which OpenStreetMap tags give them."""

from collections.abc import Mapping

BUILDING = "building"
EMERGENCY_HOSPITAL = "emergency_hospital"
HOUSE = "house"
JUNCTION = "junction"
POSTCODE = "postcode"
POSTCODE_DISTRICT = "postcode_district"
STREET = "street"

# How far from its centre the name of a settlement still describes an address.
SETTLEMENT_RADII_M = {
    "city": 15_000,
    "borough": 5_000,
    "town": 5_000,
    "village": 2_500,
    "suburb": 2_000,
    "quarter": 1_000,
    "hamlet": 1_000,
    "neighbourhood": 600,
}
PROMINENT_CATEGORIES = {
    *SETTLEMENT_RADII_M,
    *(STREET, "road", POSTCODE_DISTRICT, JUNCTION, EMERGENCY_HOSPITAL, "hospital", "station"),
}
# These are usually named after a street or another place, which a search should find first.
MINOR_CATEGORIES = {"bus_stop", "parking", "bicycle_rental", "car_sharing", "artwork", "memorial"}
ADDRESS_CATEGORIES = {HOUSE, BUILDING, "farm", "apartments"}

# In order of precedence. None accepts any value.
CATEGORY_VALUES_BY_KEY: dict[str, set[str] | None] = {
    "place": None,
    "railway": {"station", "halt", "tram_stop", "level_crossing"},
    "aeroway": {"aerodrome", "terminal", "heliport", "helipad"},
    "amenity": None,
    "healthcare": None,
    "emergency": {"ambulance_station", "lifeboat_station", "access_point"},
    "shop": None,
    "tourism": None,
    "leisure": None,
    "office": None,
    "craft": None,
    "highway": {"bus_stop", "services", "rest_area"},
    "building": None,
    "historic": None,
    "military": None,
    "man_made": None,
    "landuse": None,
    "natural": None,
    "waterway": {"weir", "lock_gate", "dam", "dock", "waterfall"},
    "junction": None,
}
# The key is the category, because the values are too many or say too little.
KEY_CATEGORIES = {"shop", "office", "craft", BUILDING, JUNCTION}
CATEGORIES_BY_TAG = {
    ("railway", "halt"): "station",
    ("place", "isolated_dwelling"): HOUSE,
    ("landuse", "farmyard"): "farm",
    ("building", "farm"): "farm",
    ("building", "apartments"): "apartments",
    ("building", "residential"): "apartments",
    ("building", "house"): HOUSE,
    ("building", "detached"): HOUSE,
    ("building", "semidetached_house"): HOUSE,
    ("building", "bungalow"): HOUSE,
}
IGNORED_VALUES = {"no", "information", "post_box", "bicycle_parking", "county", "region", "country"}


def get_category(tags: Mapping[str, str]) -> str | None:
    """Return the category of a named object, or None if `tags` describe no destination."""
    is_hospital = "hospital" in (tags.get("amenity"), tags.get("healthcare"))
    if is_hospital and tags.get("emergency") == "yes":
        return EMERGENCY_HOSPITAL
    for key, values in CATEGORY_VALUES_BY_KEY.items():
        value = tags.get(key)
        if value and value not in IGNORED_VALUES and (values is None or value in values):
            default = key if key in KEY_CATEGORIES or value == "yes" else value
            return CATEGORIES_BY_TAG.get((key, value), default)
    return None
