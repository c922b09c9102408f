from datetime import UTC, datetime, timedelta

import pytest

from clearway.entitlements.access import Access, SubscriptionRequiredError
from clearway.entitlements.schemas import EntitlementSource
from clearway.organisations.errors import LicenceExpiredError


def create_access(source, remaining_days):
    return Access(EntitlementSource(source), datetime.now(UTC) + timedelta(days=remaining_days))


@pytest.mark.parametrize(
    ("source", "remaining_days", "expected_state"),
    [
        ("trial", 1, "trial"),
        ("trial", -1, "expired"),
        ("individual", 1, "active"),
        ("individual", -6.9, "grace"),
        ("individual", -7.1, "expired"),
        ("enterprise", 1, "active"),
        ("enterprise", -1, "expired"),
    ],
)
def test_state_follows_source_and_expiry(source, remaining_days, expected_state):
    assert create_access(source, remaining_days).state == expected_state


def test_grace_period_grants_access_until_its_end():
    access = create_access("individual", -1)

    access.check_entitlement()

    assert access.grace_ends_at == access.expires_at + timedelta(days=7)


@pytest.mark.parametrize(
    ("source", "expected_error"),
    [("trial", SubscriptionRequiredError), ("enterprise", LicenceExpiredError)],
)
def test_refusal_depends_on_source(source, expected_error):
    with pytest.raises(expected_error):
        create_access(source, -1).check_entitlement()
