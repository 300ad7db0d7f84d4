pytest_plugins = [
    "tests.fixtures.application",
    "tests.fixtures.database",
    "tests.fixtures.accounts",
    "tests.fixtures.cabinets",
    "tests.fixtures.collection",
    "tests.fixtures.alerts",
    "tests.fixtures.processes",
    "tests.fixtures.operations",
]
