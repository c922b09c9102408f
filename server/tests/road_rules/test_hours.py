from datetime import datetime

import pytest

from clearway.road_rules.hours import parse_periods
from clearway.routing.vehicle_rules import is_within

MONDAY, SATURDAY, SUNDAY = "2027-01-11", "2027-01-16", "2027-01-17"


@pytest.mark.parametrize(
    ("expression", "local_time", "expected"),
    [
        ("Mo-Fr 07:00-10:00", f"{MONDAY} 07:00", True),
        ("Mo-Fr 07:00-10:00", f"{MONDAY} 10:00", False),
        ("Mo-Fr 07:00-10:00", f"{SATURDAY} 08:00", False),
        ("Mo-Fr 08:30-09:15, 15:10-15:45", f"{MONDAY} 15:30", True),
        ("Mon - Friday 7.00 - 10.00", f"{MONDAY} 08:00", True),
        ("Th 07:00-17:30,Sa 07:00-18:00", f"{SATURDAY} 17:45", True),
        ("Mo-Fr 10:00-14:00; Su 08:30-14:00", f"{SUNDAY} 09:00", True),
        ("Mo-Fr", f"{MONDAY} 23:59", True),
        ("Sa-Mo", f"{SUNDAY} 12:00", True),
        ("Mo-Sa 21:00-08:30", f"{SUNDAY} 08:00", True),
        ("Mo-Sa 21:00-08:30", f"{MONDAY} 08:00", False),
        ("Mo-Fr 08:30-16:30;PH off", f"{MONDAY} 09:00", True),
        ("08:00-18:00; Su off", f"{SUNDAY} 09:00", False),
        ("Nov-Mar 17:00-09:00; Apr-Oct 22:00-07:30", f"{MONDAY} 18:00", True),
        ("Nov-Mar 17:00-09:00; Apr-Oct 22:00-07:30", "2027-06-01 18:00", False),
        ("2017 Jul 20-2018 Feb 28", f"{MONDAY} 12:00", False),
        ("2026 Dec 20-2027 Feb 28", f"{MONDAY} 12:00", True),
        ("2026-12-20 - 2027-01-10", f"{MONDAY} 12:00", False),
        ("2027 Jan 10-12", f"{MONDAY} 12:00", True),
        ("24/7", f"{SUNDAY} 03:00", True),
    ],
)
def test_expression_covers_local_time(expression, local_time, expected):
    moment = datetime.fromisoformat(local_time)

    periods = parse_periods(expression)

    assert is_within(periods, moment.date(), moment.hour * 60 + moment.minute) is expected


@pytest.mark.parametrize(
    "expression", ["sunset-sunrise", "school days", "wet", "PH", "99:00-10:00"]
)
def test_expression_without_usable_hours_is_refused(expression):
    with pytest.raises(ValueError, match=r"is not|holds no"):
        parse_periods(expression)
