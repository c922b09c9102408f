"""Interpretation of one OpenStreetMap object's tags as searchable features."""

import re
from collections.abc import Iterable, Iterator, Mapping
from typing import NamedTuple

from clearway.places.categories import (
    ADDRESS_CATEGORIES,
    BUILDING,
    EMERGENCY_HOSPITAL,
    HOUSE,
    JUNCTION,
    get_category,
)
from clearway.places.house_numbers import is_number_word, list_number_keys
from clearway.places.text import normalise_text

Tags = Mapping[str, str]

NAME_KEYS = (
    *("name", "name:en", "name:cy", "name:gd", "name:ga"),
    *("alt_name", "short_name", "official_name", "loc_name"),
)
LOCALITY_KEYS = ("addr:hamlet", "addr:village", "addr:suburb")
AREA_KEYS = (*LOCALITY_KEYS, "addr:town", "addr:city")
CONTEXT_KEYS = ("addr:housename", "addr:place", "addr:substreet", "addr:parentstreet")
POSTCODE_PATTERN = re.compile(r"([A-Z]{1,2}\d[A-Z\d]?)\s*(\d[A-Z]{2})\b")
ROAD_NUMBER_PATTERN = re.compile(r"\b[MAB]\d{1,4}\b(?: ?\(M\))?")
ENTRANCE_VALUES = {"main", "yes", "home", "shop"}
NON_STREET_HIGHWAYS = {"bus_stop", "platform", "proposed", "corridor", "services", "rest_area"}
CATEGORY_PHRASES = {
    EMERGENCY_HOSPITAL: ["hospital", "A&E", "accident and emergency", "emergency department"],
    "hospital": ["hospital"],
    "police": ["police station"],
    "fire_station": ["fire station"],
    "ambulance_station": ["ambulance station"],
    "station": ["railway station", "train station"],
    "fuel": ["petrol station", "fuel"],
}


class Feature(NamedTuple):
    """A row of the `staged_features` table, without its geometry."""

    # A MatchType, or "entrance".
    kind: str
    category: str
    # For a numbered house this lacks the street, which may not be known yet.
    label: str
    names: list[str]
    context: list[str]
    number_keys: list[str]
    house_number: str | None = None
    street: str | None = None
    street_key: str | None = None
    locality: str | None = None
    town: str | None = None
    postcode: str | None = None
    # The part of the context that also describes the street.
    area_names: list[str] | None = None


def normalise_phrases(values: Iterable[str | None]) -> list[str]:
    phrases = (normalise_text(part) for value in values if value for part in value.split(";"))
    return [phrase for phrase in dict.fromkeys(phrases) if phrase]


def parse_postcode(value: str) -> str | None:
    match = POSTCODE_PATTERN.match(value.strip().upper())
    return f"{match[1]} {match[2]}" if match else None


def format_unit(tags: Tags) -> str | None:
    """Return e.g. "Unit 3" or "Flat 2". A range of flats describes the building, not a unit."""
    if unit := tags.get("addr:unit"):
        return unit if " " in unit else f"Unit {unit}"
    flat = tags.get("addr:flats", "")
    return f"Flat {flat}" if flat.isalnum() else None


def create_house(tags: Tags) -> Feature:
    """Return the address in `tags`. Its `number_keys` are empty if it has no number or unit."""
    house_number = ", ".join(re.split(r"\s*[;,]\s*", tags.get("addr:housenumber", "")))
    unit = format_unit(tags)
    street = tags.get("addr:street") or tags.get("addr:place") or tags.get("addr:substreet")
    label = ", ".join(filter(None, [unit, house_number]))
    # A unit without a house number is also called by its bare number: "4 Avon Trading Estate".
    number = house_number or (f"{unit}, {unit.split()[-1]}" if unit else "")
    number_keys = list_number_keys(number, tags.get("addr:interpolation"))
    return Feature(
        kind="address",
        category=HOUSE,
        label=label,
        names=[],
        context=normalise_phrases([unit, *map(tags.get, CONTEXT_KEYS)]),
        number_keys=number_keys,
        house_number=label if number_keys else None,
        street=street,
        street_key=street and normalise_text(street),
        locality=next(filter(None, map(tags.get, LOCALITY_KEYS)), None),
        town=tags.get("addr:town") or tags.get("addr:city"),
        postcode=parse_postcode(tags.get("addr:postcode") or tags.get("postal_code", "")),
        area_names=normalise_phrases(map(tags.get, AREA_KEYS)),
    )


def create_named_place(tags: Tags, house: Feature, category: str) -> Feature:
    label = tags["name"]
    if category == "station" and "station" not in label.lower():
        label += " station"
    names = [label, *map(tags.get, NAME_KEYS[1:]), *CATEGORY_PHRASES.get(category, [])]
    descriptions = [category, tags.get("shop"), tags.get("brand"), house.house_number]
    return house._replace(
        kind="address" if category in ADDRESS_CATEGORIES else "place",
        category=category,
        label=label,
        names=normalise_phrases(names),
        context=house.context + normalise_phrases(descriptions),
        number_keys=[],
    )


def move_number_from_name(tags: Tags) -> Tags:
    """Correct a common mapping mistake: a building whose name is its house number."""
    for key in ("addr:housename", "name"):
        if key in tags and tags[key][:1].isdigit() and is_number_word(tags[key].lower()):
            is_address = key == "addr:housename" or get_category(tags) in ADDRESS_CATEGORIES
            if is_address:
                return {"addr:housenumber": tags[key], **tags, key: ""}
    return tags


def list_place_features(tags: Tags) -> Iterator[Feature]:
    """Yield a feature for each way of referring to the object: number, name and house name."""
    tags = move_number_from_name(tags)
    house = create_house(tags)
    house_name = tags.get("addr:housename")
    if house.number_keys:
        yield house
    else:
        # Mappers sometimes put a name in addr:housenumber.
        house_name = house_name or tags.get("addr:housenumber")
        if house.postcode:
            yield house._replace(kind="postcode")

    name = tags.get("name")
    category = name and (get_category(tags) or (HOUSE if house.street or house_name else None))
    if category:
        yield create_named_place(tags, house, category)
    if house_name and normalise_text(house_name) != normalise_text(name or ""):
        yield create_named_place({"name": house_name}, house, BUILDING if name else HOUSE)


def is_street(tags: Tags) -> bool:
    return "highway" in tags and tags["highway"] not in NON_STREET_HIGHWAYS


def list_road_numbers(tags: Tags) -> list[str]:
    return ROAD_NUMBER_PATTERN.findall(tags.get("ref", ""))


def list_street_features(tags: Tags) -> Iterator[Feature]:
    """Yield a feature for the name of a highway and for each of its road numbers."""
    road_numbers = list_road_numbers(tags)
    if name := tags.get("name"):
        yield Feature(
            kind="street",
            category="street",
            label=name,
            names=normalise_phrases(map(tags.get, NAME_KEYS)),
            context=normalise_phrases(road_numbers),
            number_keys=[],
            street=name,
            street_key=normalise_text(name),
            postcode=parse_postcode(tags.get("postal_code", "")),
        )
    for road_number in road_numbers:
        yield Feature("street", "road", road_number, [normalise_text(road_number)], [], [])


def create_junction(junction_tags: Tags, road_number: str) -> Feature:
    """Return a motorway junction, which has a `ref`, a `name` or both."""
    number, name = junction_tags.get("ref"), junction_tags.get("name")
    titles = (
        [f"{road_number} Junction {number}", f"Junction {number} {road_number}"] if number else []
    )
    if name:
        titles.append(f"{road_number} {name}")
    return Feature("place", JUNCTION, titles[0], normalise_phrases(titles), [JUNCTION], [])


def create_entrance(tags: Tags) -> Feature | None:
    """Return the entrance in `tags`. `entrance=emergency` is a fire exit, so it is ignored."""
    if tags.get("emergency") == "emergency_ward_entrance":
        return Feature("entrance", "emergency_ward", "", [], [], [])
    if tags.get("entrance") in ENTRANCE_VALUES:
        return Feature("entrance", tags["entrance"], "", [], [], [])
    return None
