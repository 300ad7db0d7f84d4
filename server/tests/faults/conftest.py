"""Here `app` is the URL of a server process, so the usual fixtures send real HTTP requests."""

import pytest

from dev.clock import OffsetClock


@pytest.fixture
def clock():
    return OffsetClock()


@pytest.fixture
async def server(start_server):
    return await start_server()


@pytest.fixture
def app(server):
    return server.url
