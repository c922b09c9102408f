from random import Random

import pytest
from hypothesis import given
from hypothesis import strategies as st

from clearway.places.candidates import estimate_distance_m
from clearway.schemas import Position
from clearway.three_words.codec import ADDRESS_COUNT, decode_address, encode_position
from clearway.three_words.grid import CELL_COUNT, TILES, TILES_PER_DEGREE, get_cell_centre
from clearway.three_words.word_lists import LONG_WORDS, SHORT_WORDS

MAX_DISTANCE_TO_CELL_CENTRE_M = 3.8

cell_centres = st.integers(0, CELL_COUNT - 1).map(get_cell_centre)
long_words = st.sampled_from(LONG_WORDS)


@st.composite
def draw_grid_position(draw):
    row, column = draw(st.sampled_from(TILES))
    fractions = st.floats(1e-9, 1 - 1e-9)
    return Position(
        lat=(row + draw(fractions)) / TILES_PER_DEGREE,
        lon=(column + draw(fractions)) / TILES_PER_DEGREE,
    )


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        (51.4644, -2.57066, "pay.applicable.handset"),
        (51.520847, -0.195521, "refine.couch.ivy"),
        (52.4812, 1.7628, "silken.forget.win"),
        (54.5964, -5.9302, "plywood.consult.map"),
        (60.8, -0.8701, "funnel.jig.judo"),
    ],
)
def test_shared_addresses_never_change(lat, lon, expected):
    assert encode_position(Position(lat=lat, lon=lon)) == expected


def test_word_lists_have_an_address_for_every_cell():
    assert ADDRESS_COUNT >= CELL_COUNT


@given(draw_grid_position())
def test_round_trip_stays_within_the_cell(position):
    decoded = decode_address(encode_position(position))

    assert estimate_distance_m(position, decoded) <= MAX_DISTANCE_TO_CELL_CENTRE_M


@given(cell_centres)
def test_round_trip_of_a_cell_centre_is_exact(centre):
    assert decode_address(encode_position(centre)) == centre


@given(st.tuples(st.sampled_from(SHORT_WORDS), long_words, long_words).flatmap(st.permutations))
def test_a_cell_has_no_second_address(words):
    address = ".".join(words)
    position = decode_address(address)

    assert position is None or encode_position(position) == address


@given(cell_centres)
def test_address_has_exactly_one_three_letter_word(centre):
    lengths = [len(word) for word in encode_position(centre).split(".")]

    assert lengths.count(3) == 1


@given(st.tuples(long_words, long_words, long_words))
def test_address_in_the_form_of_what3words_never_decodes(words):
    assert decode_address(".".join(words)) is None


@pytest.mark.parametrize(
    "address",
    ["fox.oak.ribbon", "fox.ribbon.ribbon", "fox.ribbons.harvest", "fox.ribbon.harvest.x", ""],
)
def test_malformed_address_does_not_decode(address):
    assert decode_address(address) is None


def test_under_one_percent_of_misheard_words_land_within_20_km():
    position = Position(lat=52.48, lon=-1.9)
    address = encode_position(position)
    generator = Random(1)
    misheard_addresses = [
        address.replace(word, generator.choice(SHORT_WORDS if len(word) == 3 else LONG_WORDS))
        for word in address.split(".") * 1000
    ]

    results = [decode_address(other) for other in misheard_addresses if other != address]
    distances_m = [estimate_distance_m(position, result) for result in results if result]

    assert sum(distance_m < 20_000 for distance_m in distances_m) < len(results) / 100


@pytest.mark.parametrize(
    ("lat", "lon"),
    [
        pytest.param(60.855, -0.885, id="Muckle Flugga"),
        pytest.param(59.53, -1.63, id="Fair Isle"),
        pytest.param(57.814, -8.58, id="St Kilda"),
        pytest.param(55.68, -1.8, id="Lindisfarne"),
        pytest.param(55.3, -6.2, id="Rathlin"),
        pytest.param(54.15, -4.48, id="Douglas"),
        pytest.param(54.1, -2.97, id="Morecambe Bay"),
        pytest.param(52.11, -10.48, id="Dunmore Head"),
        pytest.param(51.575, -2.7, id="Prince of Wales Bridge"),
        pytest.param(51.4779, 0, id="Greenwich meridian"),
        pytest.param(49.89, -6.345, id="St Agnes"),
        pytest.param(49.18, -2.11, id="St Helier"),
    ],
)
def test_remote_position_has_an_address(lat, lon):
    assert encode_position(Position(lat=lat, lon=lon)) is not None


def test_position_in_france_has_no_address():
    assert encode_position(Position(lat=50.95, lon=1.85)) is None
