"""The scheduler of `celery beat`."""

from typing import Any

from celery.beat import PersistentScheduler, ScheduleEntry
from kombu import Producer


class ReconnectingScheduler(PersistentScheduler):
    """Opens a connection for each message.

    Celery's scheduler keeps one producer. On the database transport, a producer that has failed
    during an outage never publishes again.
    """

    def apply_async(
        self,
        entry: ScheduleEntry,
        producer: Producer | None = None,
        advance: bool = True,
        **options: object,
    ) -> Any:
        with self.app.connection_for_write() as connection:
            return super().apply_async(entry, connection.Producer(), advance, **options)
