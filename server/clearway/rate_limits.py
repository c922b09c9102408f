"""Fixed-window rate limits, counted in PostgreSQL so that every API process shares them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import Engine, text

from clearway.database import connect_with_autocommit
from clearway.errors import ClearwayError

# Counts the request if the SQL expression `condition` holds.
COUNT_REQUEST_SQL = """
    INSERT INTO rate_limit_counters AS counter (key, request_count, expires_at)
    SELECT :counter_key, 1, now() + :window WHERE {condition}
    ON CONFLICT (key) DO UPDATE SET
        request_count =
            CASE WHEN counter.expires_at > now() THEN counter.request_count + 1 ELSE 1 END,
        expires_at =
            CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE now() + :window END
    RETURNING request_count, expires_at - now() AS retry_after
"""
COUNT_REQUEST_STATEMENT = text(COUNT_REQUEST_SQL.format(condition="true"))
REFUND_REQUEST_STATEMENT = text(
    "UPDATE rate_limit_counters SET request_count = request_count - 1 WHERE key = :counter_key"
)


class RateLimitedError(ClearwayError):
    code = "rate_limited"
    status_code = HTTPStatus.TOO_MANY_REQUESTS


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta

    def get_parameters(self, subject: object) -> dict[str, object]:
        """Return the parameters of COUNT_REQUEST_SQL for `subject`, e.g. a user id."""
        return {"counter_key": f"{self.name}:{subject}", "window": self.window}

    def check_count(self, request_count: int, retry_after: timedelta) -> None:
        if request_count > self.max_requests:
            raise RateLimitedError(
                f"Rate limit {self.name} allows {self.max_requests} requests "
                f"in {self.window.total_seconds():.0f} s",
                headers={"Retry-After": str(math.ceil(retry_after.total_seconds()))},
            )


def enforce_rate_limit(engine: Engine, limit: RateLimit, subject: object) -> None:
    """Count one request by `subject`, whether or not it then succeeds, and raise past `limit`."""
    with connect_with_autocommit(engine) as connection:
        counter = connection.execute(COUNT_REQUEST_STATEMENT, limit.get_parameters(subject)).one()
    limit.check_count(counter.request_count, counter.retry_after)


def refund_request(engine: Engine, limit: RateLimit, subject: object) -> None:
    """Stop counting a request by `subject` that failed through the server's fault."""
    with connect_with_autocommit(engine) as connection:
        connection.execute(REFUND_REQUEST_STATEMENT, limit.get_parameters(subject))
