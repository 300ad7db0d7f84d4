"""Each test walks openapi.json, so it covers a new route as soon as the file is regenerated."""

import json

import pytest

from tests.fixtures.application import create_client
from tests.fixtures.database import dump_tables
from tests.fixtures.operations import OPERATIONS, SPREADSHEET

PUBLIC_OPERATION_IDS = {"requestCode", "verifyCode", "getHealth"}
PROTECTED_OPERATIONS = [item for item in OPERATIONS if item.id not in PUBLIC_OPERATION_IDS]


@pytest.fixture
async def server(start_server):
    return await start_server(SCHEDULER_ENABLED="false")


@pytest.fixture
async def account(create_account):
    return await create_account()


@pytest.fixture
async def other_account(create_account):
    return await create_account()


def build_foreign_requests(operation, account, other_account):
    """Yield a valid request of `account` once for each id in it, replaced with a foreign one."""
    if resource := operation.path_resource:
        request = account.build_request(operation)
        request["url"] = request["url"].replace(account.ids[resource], other_account.ids[resource])
        yield "path", request
    for field, resource in operation.body_resources.items():
        request = account.build_request(operation)
        request["json" if "json" in request else "data"][field] = other_account.ids[resource]
        yield field, request


async def list_unexpected_statuses(account, get_client, expected_status):
    statuses = {}
    for operation in PROTECTED_OPERATIONS:
        response = await get_client(operation).request(**account.build_request(operation))
        statuses[operation.id] = response.status_code
    return {name: status for name, status in statuses.items() if status != expected_status}


async def test_owner_can_call_every_route(account, create_account):
    """The control: in the other tests, only the token or an id can cause the refusal."""
    failures = {}
    for operation in PROTECTED_OPERATIONS:
        caller = await create_account() if operation.is_destructive else account
        response = await caller.get_client(operation).request(**caller.build_request(operation))
        if not response.is_success:
            failures[operation.id] = response.text

    assert failures == {}


async def test_every_route_refuses_a_missing_token(account, client):
    assert await list_unexpected_statuses(account, lambda _: client, 401) == {}


async def test_user_and_device_tokens_are_not_interchangeable(account):
    def get_wrong_client(operation):
        return account.user if operation.path.startswith("/device/") else account.device.client

    assert await list_unexpected_statuses(account, get_wrong_client, 401) == {}


async def test_every_route_refuses_the_tokens_of_a_deleted_account(account):
    await account.user.delete("/me")

    assert await list_unexpected_statuses(account, account.get_client, 401) == {}


async def test_foreign_id_is_not_found_and_changes_nothing(account, other_account, database):
    tables_before = await dump_tables(database)
    statuses = {}

    for operation in PROTECTED_OPERATIONS:
        for location, request in build_foreign_requests(operation, account, other_account):
            response = await account.get_client(operation).request(**request)
            statuses[operation.id, location] = response.status_code

    assert {("createTasting", "itemId"), ("acknowledgeCommand", "path")} <= statuses.keys()
    assert statuses == dict.fromkeys(statuses, 404)
    assert await dump_tables(database) == tables_before


async def test_no_response_names_a_record_of_another_account(account, other_account):
    leaks = []
    for operation in PROTECTED_OPERATIONS:
        if operation.method == "GET":
            request = account.build_request(operation)
            text = (await account.get_client(operation).request(**request)).text
            leaks += [(operation.id, name) for name, id in other_account.ids.items() if id in text]

    assert leaks == []


@pytest.mark.parametrize("url", ["/imports/preview", "/imports"])
async def test_import_refuses_a_foreign_cabinet(account, other_account, url):
    choices = json.dumps({"cabinetId": other_account.ids["cabinets"]})

    response = await account.user.post(url, data={"choices": choices}, files={"file": SPREADSHEET})

    assert response.status_code == 404


async def test_unknown_device_is_refused(app, account):
    unknown_device = create_client(app, "0" * 64)

    unexpected = await list_unexpected_statuses(account, lambda _: unknown_device, 401)

    # A pairing token is what binds a device that the server does not know yet.
    assert unexpected == {"claimDevice": 200}
