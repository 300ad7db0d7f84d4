"""Loaded by the Schemathesis process. Gives its requests valid tokens and existing records."""

import json
import os
from collections import Counter
from contextlib import suppress
from pathlib import Path

import schemathesis

DIRECTORY = Path(os.environ["FUZZ_DIRECTORY"])
REAL_VALUES = json.loads((DIRECTORY / "real_values.json").read_text())
MAX_POLL_SECONDS = 55

request_counts = Counter()


def get_operation_id(case):
    return case.operation.definition.raw["operationId"]


@schemathesis.hook
def before_call(_context, case, _kwargs):
    operation_id = get_operation_id(case)
    values = REAL_VALUES[operation_id]
    case.headers["Authorization"] = values["authorization"]
    with suppress(KeyError, TypeError, ValueError):
        if 0 < float(case.query["timeoutSeconds"]) <= MAX_POLL_SECONDS:
            case.query["timeoutSeconds"] = 0.01

    # Every fourth request keeps its generated ids, which name no record.
    request_counts[operation_id] += 1
    if request_counts[operation_id] % 4 == 0:
        return
    if "id" in case.path_parameters:
        case.path_parameters["id"] = values["path_id"]
    if isinstance(case.body, dict):
        case.body |= {name: value for name, value in values["body"].items() if name in case.body}


@schemathesis.hook
def after_call(_context, case, response):
    if 200 <= response.status_code < 300:
        with (DIRECTORY / "successes.txt").open("a") as file:
            print(get_operation_id(case), file=file)
