"""Place lookups with the server's answers, which the phone must reproduce from a pack."""

from benchmarks.search_cases import ADDRESS_FORMATS, create_cases, read_addresses
from clearway.places.nearby import get_nearest_address
from clearway.places.search import run_search
from clearway.schemas import Position

FORMAT_NAMES = (*ADDRESS_FORMATS, "unfinished", "two letters")


def create_place_cases(session, osm_path, case_count):
    addresses = read_addresses(osm_path)

    def create_search(case):
        places = run_search(session, case.request).places
        return {"request": case.request, "expected": places[0] if places else None}

    def create_address_lookup(case, index):
        house = case.positions[0]
        position = Position(lat=house.lat + index % 30 * 0.0001, lon=house.lon)
        return {"position": position, "expected": get_nearest_address(session, position)}

    cases = {name: create_cases(addresses, name, case_count) for name in FORMAT_NAMES}
    return {
        "searches": {name: list(map(create_search, cases[name])) for name in FORMAT_NAMES},
        "nearestAddresses": list(map(create_address_lookup, cases["clean"], range(case_count))),
    }
