from enum import StrEnum

from pydantic import Field

from vitrine.schemas import ApiModel


class RiskLevel(StrEnum):
    NOT_ENOUGH_DATA = "notEnoughData"
    LOW = "low"
    ELEVATED = "elevated"
    HIGH = "high"


class Risk(ApiModel):
    level: RiskLevel = Field(
        description="Elevated from 12 hours of exposure and high from 72. "
        "Low only if the hours without readings could not have made it elevated"
    )
    exposure_hours: int


class Care(ApiModel):
    """Computed from the hourly averages of the last 7 days."""

    measured_hours: int = Field(description="How many of the 168 hours have readings")
    time_in_range_percent: int | None = Field(
        description="The share of measured hours within all four thresholds, rounded down. "
        "Null with fewer than 24 measured hours"
    )
    mold: Risk = Field(description="Exposure is humidity above the temperature's critical value")
    beetle: Risk | None = Field(description="Exposure is over 22.8 °C. Only for cigar cabinets")
