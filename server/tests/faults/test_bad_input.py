import asyncio
import json
import os
import re
import sys

import pytest

from dev.write_openapi import OUTPUT_PATH
from tests.fixtures.application import PROCESS_TIMEOUT_SECONDS
from tests.fixtures.database import dump_tables
from tests.fixtures.operations import OPERATIONS, PAST_DATE
from tests.fixtures.processes import SERVER_DIRECTORY, run_command

MAX_MEMORY_BYTES = 400_000_000
FUZZ_SEED = 1
FUZZ_TIMEOUT_SECONDS = 900
FUZZ_CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# Generated input never holds a mailed code or a valid file.
OPERATION_IDS_WITHOUT_SUCCESS = {"verifyCode", "uploadPhoto", "previewImport", "importItems"}
JSON_HEADERS = {"Content-Type": "application/json"}
CHUNK = b"x" * 500_000
PLACEHOLDER = "replaced-value"
BAD_STRINGS = [r'"a\u0000b"', r'"\ud800"', f'"{"x" * 100_000}"']
BAD_NUMBERS = ["NaN", "Infinity", "-1e999", "1e308", "9" * 400]


@pytest.fixture
async def server(start_server):
    return await start_server(max_memory_bytes=MAX_MEMORY_BYTES, SCHEDULER_ENABLED="false")


def build_real_values(operation, account):
    body = {"pairingToken": account.pairing_token, "currency": "USD", "storedAt": PAST_DATE}
    body |= {"at": PAST_DATE, "unitPrice": "15"}
    for name, resource in operation.body_resources.items():
        if name != "id":
            body[name] = account.ids[resource]
    return {
        "authorization": account.get_client(operation).headers["Authorization"],
        "path_id": account.ids.get(operation.path_resource),
        "body": body,
    }


async def test_schemathesis_finds_no_server_error_or_schema_violation(
    app, create_account, tmp_path
):
    shared_account = await create_account()
    real_values = {
        operation.id: build_real_values(
            operation, await create_account() if operation.is_destructive else shared_account
        )
        for operation in OPERATIONS
    }
    (tmp_path / "real_values.json").write_text(json.dumps(real_values))
    environment = {
        "FUZZ_DIRECTORY": str(tmp_path),
        "SCHEMATHESIS_HOOKS": "tests.faults.schemathesis_hooks",
        "PYTHONPATH": str(SERVER_DIRECTORY),
        "NO_PROXY": "127.0.0.1",
    }

    await run_command(
        *(sys.executable, "-m", "schemathesis.cli", "run", OUTPUT_PATH, f"--url={app}"),
        *(f"--seed={FUZZ_SEED}", "--max-examples=20", "--phases=coverage,fuzzing"),
        *(f"--checks={','.join(FUZZ_CHECKS)}", "--request-timeout=60", "--max-redirects=0"),
        *("--suppress-health-check=all", "--generation-database=none", "--no-shrink"),
        cwd=tmp_path,
        env=os.environ | environment,
        timeout_seconds=FUZZ_TIMEOUT_SECONDS,
    )

    successful_ids = set((tmp_path / "successes.txt").read_text().split())
    assert real_values.keys() - successful_ids <= OPERATION_IDS_WITHOUT_SUCCESS


def replace_each_value(body):
    """Yield (key, old value, body) for each scalar in the nested objects of `body`."""
    for key, value in body.items():
        if isinstance(value, dict):
            for name, old_value, nested in replace_each_value(value):
                yield name, old_value, body | {key: nested}
        elif not isinstance(value, list):
            yield key, value, body | {key: PLACEHOLDER}


async def test_bad_value_in_any_field_is_refused_by_name(create_account, database):
    account = await create_account()
    tables_before = await dump_tables(database)
    failures, checked_fields = [], set()

    for operation in OPERATIONS:
        request = account.build_request(operation)
        for field, old_value, body in replace_each_value(request.pop("json", {})):
            for bad_json in BAD_STRINGS if isinstance(old_value, str) else BAD_NUMBERS:
                content = json.dumps(body).replace(f'"{PLACEHOLDER}"', bad_json)
                client = account.get_client(operation)
                response = await client.request(**request, content=content, headers=JSON_HEADERS)
                checked_fields.add(field)
                if not response.is_client_error or field not in response.json()["message"]:
                    failures.append((operation.id, field, bad_json[:12], response.text[:200]))

    assert {"name", "quantity", "targetTempC"} <= checked_fields
    assert failures == []
    assert await dump_tables(database) == tables_before


async def test_reading_that_is_not_finite_is_rejected_alone(cabinet, device):
    values = [float("nan"), float("inf"), 18]
    body = {"state": device.state, "readings": [device.build_reading(value) for value in values]}

    response = await device.client.post(
        "/device/readings", content=json.dumps(body), headers=JSON_HEADERS
    )

    expected = [{"index": index, "reason": "tempOutOfRange"} for index in (0, 1)]
    assert response.json()["rejected"] == expected


async def test_body_that_is_expensive_to_parse_is_refused(cabinet, owner, device):
    many_keys = json.dumps({f"{index:x}": 0 for index in range(80_000)})
    requests = [
        (owner, "/items", "[" * 900_000),
        (owner, "/items", many_keys),
        (owner, "/items", r'{"\ud800": 1, "\u0000": 1}'),
        (owner, "/items", f'{{"quantity": {"9" * 900_000}}}'),
        (device.client, "/device/readings", f'{{"readings": [{",".join(["{}"] * 300_000)}]}}'),
    ]

    for client, url, content in requests:
        response = await client.post(url, content=content, headers=JSON_HEADERS)
        assert response.json()["code"] == "VALIDATION_FAILED", content[:30]


async def send_endless_body(client, request):
    """Send chunks until the server answers, and return the response's head and body.

    httpx cannot do this, because it reads nothing before it has sent the whole body.
    """
    content_type, prefix = "application/json", b'{"name": "'
    if "files" in request:
        content_type = "multipart/form-data; boundary=b"
        prefix = b'--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n'
    reader, writer = await asyncio.open_connection(client.base_url.host, client.base_url.port)
    writer.write(
        f"{request['method']} {request['url']} HTTP/1.1\r\nHost: vitrine.test\r\n"
        f"Authorization: {client.headers['Authorization']}\r\n"
        f"Content-Type: {content_type}\r\nTransfer-Encoding: chunked\r\n\r\n".encode()
    )
    response = asyncio.create_task(reader.readuntil(b"}"))
    for chunk in [prefix, *[CHUNK] * (2 * MAX_MEMORY_BYTES // len(CHUNK))]:
        writer.write(b"%x\r\n%b\r\n" % (len(chunk), chunk))
        await writer.drain()
        await asyncio.wait([response], timeout=0.001)
        if response.done():
            break
    text = (await asyncio.wait_for(response, PROCESS_TIMEOUT_SECONDS)).decode()
    writer.close()
    return text


async def test_body_larger_than_the_memory_cap_is_refused_on_every_route(create_account):
    account = await create_account()

    for operation in OPERATIONS:
        if "requestBody" in operation.definition:
            request = account.build_request(operation)
            response = await send_endless_body(account.get_client(operation), request)
            assert re.match(r"HTTP/1.1 413 .*_TOO_LARGE", response, re.DOTALL), operation.id
