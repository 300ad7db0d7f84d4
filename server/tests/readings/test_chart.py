from datetime import datetime, timedelta
from itertools import pairwise

import pytest


def get_temperatures(chart):
    return [point["tempC"] for point in chart["dataPoints"]]


@pytest.mark.parametrize(("chart_range", "count", "hours"), [("7d", 168, 1), ("30d", 180, 4)])
async def test_buckets_are_evenly_spaced_up_to_now(cabinet, clock, chart_range, count, hours):
    chart = await cabinet.get_chart(chart_range)

    times = [datetime.fromisoformat(point["at"]) for point in chart["dataPoints"]]
    assert len(times) == count
    assert {later - earlier for earlier, later in pairwise(times)} == {timedelta(hours=hours)}
    assert times[-1] <= clock() < times[-1] + timedelta(hours=hours)


async def test_week_has_hourly_averages_and_null_for_an_empty_hour(new_cabinet, device):
    await device.report_readings(device.build_reading(15, hours=2), device.build_reading(18))
    await device.report_readings(device.build_reading(19, minutes=1))

    assert get_temperatures(await new_cabinet.get_chart("7d"))[-3:] == [15, None, 18.5]


async def test_month_weights_each_reading_equally(new_cabinet, device):
    await device.report_readings(
        device.build_reading(10, hours=1),
        device.build_reading(10, hours=1, minutes=1),
        device.build_reading(22, hours=2),
    )

    assert get_temperatures(await new_cabinet.get_chart("30d"))[-2:] == [14, None]


@pytest.mark.parametrize(("gap_seconds", "expected"), [(300, [17, 18]), (301, [17, None, 18])])
async def test_day_breaks_the_line_at_a_gap(cabinet, device, gap_seconds, expected):
    await device.report_readings(device.build_reading(17, seconds=gap_seconds))

    assert get_temperatures(await cabinet.get_chart("24h")) == expected


@pytest.mark.parametrize("chart_range", ["24h", "7d", "30d"])
async def test_statistics_cover_single_readings(new_cabinet, device, chart_range):
    await device.report_readings(
        device.build_reading(10, 80), device.build_reading(14, 60, hours=5)
    )
    await device.report_readings(device.build_reading(24, 61, minutes=1))

    chart = await new_cabinet.get_chart(chart_range)

    assert chart["tempC"] == {"min": 10, "avg": 16, "max": 24}
    assert chart["humidity"] == {"min": 60, "avg": 67, "max": 80}


@pytest.mark.parametrize(("chart_range", "days"), [("24h", 1), ("7d", 7), ("30d", 30)])
async def test_range_without_readings_has_no_values(cabinet, clock, chart_range, days):
    clock.advance(days=days, seconds=1)

    chart = await cabinet.get_chart(chart_range)

    assert (chart["tempC"], chart["humidity"]) == (None, None)
    assert set(get_temperatures(chart)) <= {None}


@pytest.mark.parametrize(
    ("table", "column"), [("readings", "temp_c"), ("hourly_readings", "temp_max")]
)
async def test_retention_job_deletes_data_past_30_days(
    new_cabinet, device, clock, database, run_jobs, table, column
):
    await device.report_readings(device.build_reading(15, hours=2), device.build_reading(18))
    clock.advance(days=30)

    await run_jobs()

    assert await database.fetchval(f"SELECT array_agg({column}) FROM {table}") == [18]
