"""Wakes long polls on any worker through PostgreSQL's LISTEN/NOTIFY.

A notification carries only a topic. Subscribers query the database after each wake-up, so a
spurious wake-up is harmless, and waking everyone after a reconnect recovers lost notifications.
"""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import asyncpg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.database import connect_to_database

logger = logging.getLogger(__name__)

CHANNEL = "vitrine"
KEEPALIVE_SECONDS = 5
RECONNECT_DELAY_SECONDS = 0.5


async def publish_topic(session: AsyncSession, topic: str) -> None:
    """Wake the subscribers of `topic` when the transaction of `session` commits."""
    await session.execute(select(func.pg_notify(CHANNEL, topic)))


async def wait_for_event(event: asyncio.Event, timeout_seconds: float) -> bool:
    """Return whether `event` was set within the timeout, and clear `event`."""
    with suppress(TimeoutError):
        async with asyncio.timeout(timeout_seconds):
            await event.wait()
    was_set = event.is_set()
    event.clear()
    return was_set


class Listener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_topic: dict[str, set[asyncio.Event]] = {}
        self.connected = asyncio.Event()

    @contextmanager
    def subscribe(self, topic: str) -> Iterator[asyncio.Event]:
        """Yield an event that each notification sets. Subscribe before the first query."""
        event = asyncio.Event()
        events = self._events_by_topic.setdefault(topic, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_topic[topic]

    def wake_all(self) -> None:
        for topic in self._events_by_topic:
            self._wake_topic(topic)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
            except Exception:
                logger.exception("The LISTEN connection failed unexpectedly")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _wake_topic(self, topic: str) -> None:
        for event in self._events_by_topic.get(topic, ()):
            event.set()

    async def _listen_until_disconnected(self) -> None:
        connection = await connect_to_database(self._database_url)
        try:
            await connection.execute("SET application_name = 'vitrine-listener'")
            terminated = asyncio.Event()
            connection.add_termination_listener(lambda _: terminated.set())
            await connection.add_listener(
                CHANNEL, lambda _connection, _pid, _channel, topic: self._wake_topic(str(topic))
            )
            self.connected.set()
            self.wake_all()
            while True:
                await wait_for_event(terminated, KEEPALIVE_SECONDS)
                # Raises if the connection is closed, or was dropped without a TCP reset.
                await connection.execute("SELECT 1", timeout=KEEPALIVE_SECONDS)
        finally:
            self.connected.clear()
            connection.terminate()
