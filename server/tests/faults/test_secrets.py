import re
import secrets
import sys
from contextlib import suppress

import httpx
import pytest

from dev.demo import DEMO_CODE, DEMO_EMAIL
from tests.fixtures.application import create_client, get_error, wait_until
from tests.fixtures.cabinets import start_pairing
from tests.fixtures.collection import get_json
from tests.fixtures.database import dump_tables
from tests.fixtures.operations import OPERATIONS
from tests.fixtures.processes import SERVER_DIRECTORY, HttpProcess, find_free_port, run_command

SMTP_PASSWORD = "smtp-password-of-this-test"


@pytest.fixture
async def server(start_server):
    return await start_server("--log-level=debug")


async def call_every_route(account):
    for operation in OPERATIONS:
        if operation.is_destructive:
            continue
        # A streamed export reports a failure by closing the connection.
        with suppress(httpx.RemoteProtocolError):
            await account.get_client(operation).request(**account.build_request(operation))


async def test_no_token_code_or_device_secret_is_logged_even_when_queries_fail(
    server, server_environment, create_account, request_code, client, inbox, database
):
    account = await create_account()
    await call_every_route(account)
    code = await request_code(account.email)
    # Every query on these tables now fails, and the server logs a traceback.
    tables = ["sign_in_codes", "pairings", "cabinets"]
    await database.execute(";".join(f"ALTER TABLE {name} RENAME TO {name}_x" for name in tables))
    try:
        await call_every_route(account)
        await client.post("/auth/verify", json={"email": account.email, "code": code})
        await client.get("/health")
    finally:
        await database.execute(
            ";".join(f"ALTER TABLE {name}_x RENAME TO {name}" for name in tables)
        )

    log = server.log_path.read_text()
    assert "POST /auth/verify" in log
    assert "Traceback" in log
    token = account.user.headers["Authorization"].removeprefix("Bearer ")
    values = [token, account.device.secret, account.pairing_token, server_environment["JWT_SECRET"]]
    assert [value for value in values if value in log] == []
    codes = re.findall(r"^\d{6}$", "\n".join(mail.text for mail in inbox.mails), re.MULTILINE)
    assert code in codes
    # A process id may equal a code.
    assert [value for value in codes if re.search(rf"(?<![\w\[]){value}\b", log)] == []


async def test_smtp_password_is_not_logged_when_delivery_fails(start_server, settings):
    smtp_url = f"smtp://vitrine:{SMTP_PASSWORD}@127.0.0.1:{settings.smtp_url.port}"
    server = await start_server("--log-level=debug", SMTP_URL=smtp_url)

    response = await create_client(server.url).post("/auth/code", json={"email": DEMO_EMAIL})

    assert get_error(response) == (503, "MAIL_NOT_SENT")
    assert "was not sent" in server.log_path.read_text()
    assert SMTP_PASSWORD not in server.log_path.read_text()


async def test_wifi_password_reaches_neither_a_log_nor_the_database(
    server, owner, database, tmp_path
):
    port, password = find_free_port(), secrets.token_hex(8)
    cabinet_path = "/cabinets/7K2MQ9XD4TBHW3NR"
    simulator = HttpProcess(
        [sys.executable, "-m", "dev.simulator", "--port", port, "--server-url", server.url],
        f"http://127.0.0.1:{port}",
        cabinet_path,
        tmp_path / "simulator.log",
        cwd=SERVER_DIRECTORY,
    )
    token = (await start_pairing(owner))["pairingToken"]
    setup = {"ssid": "Home", "password": password, "serverUrl": server.url, "pairingToken": token}

    async with simulator:
        await create_client(simulator.url).post(f"{cabinet_path}/setup", json=setup)
        await wait_until(lambda: get_json(owner, "/cabinets"))

    tables = str(await dump_tables(database))
    assert password not in server.log_path.read_text() + simulator.log_path.read_text() + tables


async def test_production_entry_has_no_test_login(client, request_code):
    mailed_code = await request_code(DEMO_EMAIL)
    other_code = await request_code(DEMO_EMAIL)

    assert {mailed_code, other_code} != {DEMO_CODE}
    assert get_error(await client.get("/dev/mail")) == (404, "NOT_FOUND")


async def test_production_entry_imports_no_dev_module():
    program = "import sys, vitrine.app; print(*sys.modules)"

    modules = (await run_command(sys.executable, "-c", program, cwd=SERVER_DIRECTORY)).split()

    assert "vitrine.auth.service" in modules
    assert [name for name in modules if name.split(".")[0] == "dev"] == []
