import pytest

from tests.fixtures.alerts import list_alert_types

pytestmark = pytest.mark.usefixtures("new_cabinet")


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"humidity": 75, "temp_c": 30}, "tempHigh"),
        ({"humidity": 62, "temp_c": 30}, "tempHigh"),
        ({"temp_c": 21, "humidity": 85}, "humHigh"),
        ({"temp_c": 15, "humidity": 85}, "humHigh"),
    ],
)
async def test_value_at_a_threshold_adds_no_alert_to_a_breach_of_the_other_metric(
    owner, report_each_minute, values, expected
):
    """Ingest evaluates the thresholds only if one of the two values is out of range."""
    await report_each_minute(3, **values)

    assert await list_alert_types(owner) == [expected]
