from datetime import datetime
from enum import StrEnum

from pydantic import AwareDatetime, Field, StrictFloat

from vitrine.cabinets.schemas import DeviceState
from vitrine.schemas import ApiModel

MAX_BATCH_SIZE = 1440


class ReportedReading(ApiModel):
    """A null or out-of-range value rejects this reading alone, not its batch."""

    at: AwareDatetime | None
    temp_c: StrictFloat | None
    humidity: StrictFloat | None


class ReadingBatch(ApiModel):
    state: DeviceState
    readings: list[ReportedReading] = Field(max_length=MAX_BATCH_SIZE)


class RejectionReason(StrEnum):
    MISSING_VALUE = "missingValue"
    TEMP_OUT_OF_RANGE = "tempOutOfRange"
    HUMIDITY_OUT_OF_RANGE = "humidityOutOfRange"
    TOO_OLD = "tooOld"
    IN_FUTURE = "inFuture"


class RejectedReading(ApiModel):
    index: int
    reason: RejectionReason


class IngestResult(ApiModel):
    server_time: datetime
    rejected: list[RejectedReading]


class ChartRange(StrEnum):
    DAY = "24h"
    WEEK = "7d"
    MONTH = "30d"


class DataPoint(ApiModel):
    """A reading, or the average of the bucket that starts at `at`. Null values mark a gap."""

    at: datetime
    temp_c: float | None
    humidity: float | None


class Statistics(ApiModel):
    """Over the single readings in the range, not over bucket averages."""

    min: float
    avg: float
    max: float


class Chart(ApiModel):
    """The statistics are null if the range holds no reading."""

    range: ChartRange
    start_at: datetime
    end_at: datetime
    data_points: list[DataPoint]
    temp_c: Statistics | None
    humidity: Statistics | None
