"""Fan-out of PostgreSQL notifications to this process's WebSocket connections."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Collection, Iterator
from contextlib import contextmanager, suppress

import psycopg
from pydantic import ValidationError
from sqlalchemy import make_url

from clearway.database import CONNECTION_OPTIONS
from clearway.live_updates.publishing import BROADCAST_TOPIC, NOTIFY_CHANNEL
from clearway.live_updates.schemas import LiveEvent, Notification, Subscribed

RECONNECT_DELAY_S = 1.0
MAX_QUEUED_EVENT_COUNT = 256

logger = logging.getLogger(__name__)


class EventDispatcher:
    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._conninfo = psycopg.conninfo.make_conninfo(
            url.render_as_string(hide_password=False), **CONNECTION_OPTIONS
        )
        self._queues_by_topic: defaultdict[str, set[asyncio.Queue[LiveEvent]]] = defaultdict(set)
        self._is_listening = False

    @contextmanager
    def subscribe(self, topics: Collection[str]) -> Iterator[asyncio.Queue[LiveEvent]]:
        """Yield a queue of the events of `topics`. `Subscribed` marks when they start to flow."""
        queue: asyncio.Queue[LiveEvent] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        for topic in topics:
            self._queues_by_topic[topic].add(queue)
        if self._is_listening:
            queue.put_nowait(Subscribed())
        try:
            yield queue
        finally:
            for topic in topics:
                self._queues_by_topic[topic].remove(queue)
                if not self._queues_by_topic[topic]:
                    del self._queues_by_topic[topic]

    async def run_forever(self) -> None:
        """Dispatch notifications until cancelled, reconnecting whenever PostgreSQL is lost."""
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN failed; reconnecting in %s s: %s", RECONNECT_DELAY_S, error)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _receive_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._conninfo, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
            self._is_listening = True
            self._dispatch_event(BROADCAST_TOPIC, Subscribed())
            async for message in connection.notifies():
                # During a rolling upgrade, a newer process can publish an unknown event type.
                with suppress(ValidationError):
                    notification = Notification.model_validate_json(message.payload)
                    self._dispatch_event(notification.topic, notification.event)

    def _dispatch_event(self, topic: str, event: LiveEvent) -> None:
        for queue in self._queues_by_topic.get(topic, ()):
            # A client this far behind has stalled, and the WebSocket ping will disconnect it.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(event)
