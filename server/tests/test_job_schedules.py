from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from vitrine.alerts.offline import raise_offline_alerts
from vitrine.alerts.outbox import send_alert_mails
from vitrine.readings.retention import delete_old_readings
from vitrine.registry import JOBS
from vitrine.reports.snapshots import generate_reports
from vitrine.scheduler import create_scheduler


def calculate_delay(context, function, instant):
    """Return the time from `instant` until the scheduler next runs `function`."""
    jobs = [job for job in JOBS if job.function is function]
    [scheduled_job] = create_scheduler(context, jobs).get_jobs()
    return scheduled_job.trigger.get_next_fire_time(None, instant.astimezone(UTC)) - instant


@pytest.mark.parametrize("month", [1, 2])
@pytest.mark.parametrize("time_zone", ["UTC", "America/Los_Angeles", "Asia/Kathmandu"])
def test_report_job_runs_at_local_midnight_on_the_first(context, time_zone, month):
    midnight = datetime(2027, month, 1, tzinfo=ZoneInfo(time_zone))

    assert calculate_delay(context, generate_reports, midnight) == timedelta(0)


@pytest.mark.parametrize(
    ("function", "max_delay"),
    [
        (raise_offline_alerts, timedelta(minutes=1)),
        (send_alert_mails, timedelta(minutes=1)),
        (delete_old_readings, timedelta(hours=1)),
    ],
)
def test_job_runs_within_its_interval(context, function, max_delay):
    instant = datetime(2027, 3, 10, 12, 31, 1, tzinfo=UTC)

    assert calculate_delay(context, function, instant) <= max_delay
