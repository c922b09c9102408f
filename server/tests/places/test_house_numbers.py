import pytest

from clearway.places.house_numbers import list_interpolated_numbers, list_number_keys


@pytest.mark.parametrize(
    ("house_number", "expected_keys"),
    [
        ("12", ["12"]),
        ("12 A", ["12a", "12"]),
        ("62;63", ["62", "63"]),
        ("3 & 4", ["3", "4"]),
        ("20-24", ["20-24", "20", "22", "24"]),
        ("1 to 4", ["1-4", "1", "2", "3", "4"]),
        ("6A-6C", ["6a-6c", "6a", "6b", "6c", "6"]),
        ("1-99999", ["1-99999", "1", "99999"]),
        ("Unit 4", ["unit4"]),
        ("The Friary", []),
    ],
)
def test_number_keys_cover_tag_value(house_number, expected_keys):
    assert list_number_keys(house_number) == expected_keys


def test_range_with_interpolation_all_covers_both_parities():
    assert list_number_keys("1-3", "all") == ["1-3", "1", "2", "3"]


@pytest.mark.parametrize(
    ("start", "end", "interpolation", "expected_numbers"),
    [
        ("7", "13", "odd", ["9", "11"]),
        ("5", "1", "all", ["4", "3", "2"]),
        ("4A", "4D", "alphabetic", ["4b", "4c"]),
        ("Lodge", "9", "odd", []),
    ],
)
def test_interpolation_excludes_its_ends(start, end, interpolation, expected_numbers):
    assert list_interpolated_numbers(start, end, interpolation) == expected_numbers
