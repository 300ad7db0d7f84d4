"""`npm run check:wheel`. It downloads packages, so pytest runs it only when it is named."""

import os
import sys
from importlib.metadata import distributions

import pytest

from dev.clock import OffsetClock
from dev.databases import create_database_if_missing
from tests.fixtures.application import wait_until
from tests.fixtures.collection import get_json
from tests.fixtures.operations import OPERATIONS
from tests.fixtures.processes import SERVER_DIRECTORY, run_command

INSTALL_TIMEOUT_SECONDS = 600


@pytest.fixture
async def installed_python(tmp_path):
    """The interpreter of a new environment that holds the wheel and its dependencies alone."""
    python, constraints_path = tmp_path / "venv/bin/python", tmp_path / "constraints.txt"
    versions = {package.name: package.version for package in distributions()}
    constraints_path.write_text("".join(f"{name}=={versions[name]}\n" for name in versions))
    commands = [
        [sys.executable, "-m", "venv", "venv"],
        [python, "-m", "pip", "wheel", "--no-deps", "--wheel-dir=dist", SERVER_DIRECTORY],
    ]
    for command in commands:
        await run_command(*command, cwd=tmp_path, timeout_seconds=INSTALL_TIMEOUT_SECONDS)
    [wheel] = (tmp_path / "dist").glob("*.whl")
    install = [python, "-m", "pip", "install", f"--constraint={constraints_path}", wheel]
    await run_command(*install, timeout_seconds=INSTALL_TIMEOUT_SECONDS)
    return python


@pytest.fixture
def clock():
    return OffsetClock()


@pytest.fixture
async def server(start_server, installed_python, unused_database_url, tmp_path):
    await create_database_if_missing(unused_database_url)
    environment = {"DATABASE_URL": unused_database_url, "PYTHONPATH": ""}
    migrate = [installed_python, "-m", "vitrine.migrations"]
    await run_command(*migrate, cwd=tmp_path, env=os.environ | environment)
    return await start_server(python=installed_python, directory=tmp_path, **environment)


@pytest.fixture
def app(server):
    return server.url


async def test_installed_wheel_serves_a_collector(server, create_account, inbox, tmp_path):
    [package_directory] = tmp_path.glob("venv/lib/*/site-packages/vitrine")
    assert not package_directory.with_name("dev").exists()

    account = await create_account()
    for operation in OPERATIONS:
        if not operation.is_destructive and operation.id != "verifyCode":
            request = account.build_request(operation)
            (await account.get_client(operation).request(**request)).raise_for_status()
    command = await get_json(account.user, f"/commands/{account.ids['commands']}")
    assert command["status"] == "acked"

    # The jobs run at startup, which saves the wait for the next minute.
    server.kill()
    await server.start()

    async def has_alert_mail():
        return any("humidity rose to 85" in mail.subject for mail in inbox.mails)

    await wait_until(has_alert_mail, 400)
