"""Parsing of the opening-hours syntax that `:conditional` tags use, into plain periods."""

import re
from dataclasses import dataclass, field
from itertools import product

from clearway.road_rules.restrictions import Period

MINUTES_PER_DAY = 24 * 60
WEEKDAYS = ("mo", "tu", "we", "th", "fr", "sa", "su")
MONTHS = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
ALL_WEEKDAYS_MASK = 0b1111111
ALL_YEAR = (101, 1231)

WEEKDAY = r"(?:mon?|tu(?:es?)?|we(?:d|dnes)?|th(?:u|urs?)?|fri?|sa(?:t|tur)?|sun?)(?:day)?(?![a-z])"
MONTH = rf"(?:{'|'.join(MONTHS)})[a-z]*"
DAY = r"\d{1,2}(?![\d:.])"
DATE = rf"(?:\d{{4}} *)?{MONTH}(?: *{DAY})?"
TIME = r"\d{1,2}[:.][0-5]\d"
TOKEN_PATTERN = re.compile(
    rf"(?P<date>{DATE}(?:-(?:{DATE}|{DAY}))?)"
    rf"|(?P<weekday>{WEEKDAY}(?:-{WEEKDAY})?)"
    rf"|(?P<time>{TIME}-{TIME})"
    r"|(?P<holiday>[ps]h\b)|(?P<off>off|closed)|(?P<always>24/7)|(?P<end>;)|(?P<unknown>[^\s,:()])"
)
ISO_DATE_PATTERN = re.compile(r"(\d{4})-(0[1-9]|1[0-2])-(\d\d)")
RANGE_DASH_PATTERN = re.compile(r"\s*[-\N{EN DASH}]\s*")


@dataclass
class HoursRule:
    """One rule of an expression, such as "Nov-Mar Mo-Fr 07:00-10:00,16:00-19:00"."""

    date_ranges: list[tuple[int, int]] = field(default_factory=list)
    weekday_mask: int = 0
    minute_ranges: list[tuple[int, int]] = field(default_factory=list)
    names_holiday: bool = False
    is_off: bool = False

    def list_periods(self) -> list[Period]:
        return [
            Period(*dates, self.weekday_mask or ALL_WEEKDAYS_MASK, *minutes)
            for dates, minutes in product(
                self.date_ranges or [ALL_YEAR], self.minute_ranges or [(0, MINUTES_PER_DAY)]
            )
        ]


def parse_periods(expression: str) -> tuple[Period, ...]:
    """Return the periods of `expression`, or raise ValueError.

    Holidays are not known, so they count as ordinary days, as do dates that a rule switches off.
    """
    periods: list[Period] = []
    for rule in parse_rules(expression):
        if rule.is_off and not (rule.date_ranges or rule.minute_ranges):
            periods = [
                period._replace(weekday_mask=period.weekday_mask & ~rule.weekday_mask)
                for period in periods
            ]
        elif not rule.is_off and (rule.weekday_mask or not rule.names_holiday):
            periods += rule.list_periods()
    if not periods:
        raise ValueError(f"expression={expression!r} holds no period")
    return tuple(periods)


def normalise_expression(expression: str) -> str:
    def spell_date(date: re.Match[str]) -> str:
        return f"{date[1]} {MONTHS[int(date[2]) - 1]} {date[3]}"

    return RANGE_DASH_PATTERN.sub("-", ISO_DATE_PATTERN.sub(spell_date, expression.lower()))


def parse_rules(expression: str) -> list[HoursRule]:
    rules = [HoursRule()]
    for token in TOKEN_PATTERN.finditer(normalise_expression(expression)):
        kind = token.lastgroup
        is_complete = rules[-1].minute_ranges or rules[-1].is_off
        if kind == "end" or (is_complete and kind in {"date", "weekday", "holiday"}):
            rules.append(HoursRule())
        rule = rules[-1]
        match kind:
            case "date":
                rule.date_ranges.append(parse_date_range(token[0]))
            case "weekday":
                rule.weekday_mask |= parse_weekday_mask(token[0])
            case "time":
                rule.minute_ranges.append(parse_minute_range(token[0]))
            case "always":
                rule.minute_ranges.append((0, MINUTES_PER_DAY))
            case "holiday":
                rule.names_holiday = True
            case "off":
                rule.is_off = True
            case "unknown":
                raise ValueError(f"expression={expression!r} is not valid at {token.start()}")
    return [rule for rule in rules if rule != HoursRule()]


def parse_weekday_mask(text: str) -> int:
    weekdays = [WEEKDAYS.index(name[:2]) for name in text.split("-")]
    day_count = (weekdays[-1] - weekdays[0]) % len(WEEKDAYS) + 1
    return sum(1 << (weekdays[0] + offset) % len(WEEKDAYS) for offset in range(day_count))


def parse_minute_range(text: str) -> tuple[int, int]:
    start, end = (int(time[:-3]) * 60 + int(time[-2:]) for time in text.split("-"))
    if start > MINUTES_PER_DAY or end > 2 * MINUTES_PER_DAY:
        raise ValueError(f"text={text!r} is not a range of times of day")
    return start, end if end > start else end + MINUTES_PER_DAY


def parse_date_range(text: str) -> tuple[int, int]:
    dates = [parse_date(date) for date in text.split("-")]
    first_year, first_month, first_day = dates[0]
    last_year, last_month, last_day = dates[-1]
    first = first_month * 100 + (first_day or 1)
    last = (last_month or first_month) * 100 + (last_day or 31)
    if not first_year:
        return first, last
    last_year = last_year or (first_year + 1 if last < first else first_year)
    return first_year * 10_000 + first, last_year * 10_000 + last


def parse_date(text: str) -> tuple[int, int, int]:
    """Return the year, month and day of `text`, each 0 if it is absent."""
    year = month = day = 0
    for part in re.findall(r"\d+|[a-z]+", text):
        if part.isalpha():
            month = MONTHS.index(part[:3]) + 1
        elif len(part) > 2:
            year = int(part)
        else:
            day = int(part)
    return year, month, day
