pytest_plugins = [
    "tests.fixtures.database",
    "tests.fixtures.application",
    "tests.fixtures.accounts",
    "tests.fixtures.cabinets",
    "tests.fixtures.collection",
    "tests.fixtures.alerts",
]
