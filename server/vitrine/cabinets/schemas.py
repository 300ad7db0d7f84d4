from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictFloat, StrictInt

from vitrine.cabinets.models import Category, SettingsState
from vitrine.schemas import ApiModel, Name, Omittable, RequestModel

MIN_TEMP_C, MAX_TEMP_C = -30, 60
MIN_HUMIDITY, MAX_HUMIDITY = 0, 100
MAX_SAFE_INTEGER = 2**53 - 1


def round_measurement(value: float) -> float:
    """Round to 0.01, at which every 0.1 °F step converts back unchanged."""
    return round(value, 2)


Rounded = AfterValidator(round_measurement)
TempC = Annotated[StrictFloat, Field(ge=MIN_TEMP_C, le=MAX_TEMP_C), Rounded]
Humidity = Annotated[StrictFloat, Field(ge=MIN_HUMIDITY, le=MAX_HUMIDITY), Rounded]


class Cabinet(ApiModel):
    id: UUID
    owner_id: UUID
    device_id: str
    name: str
    category: Category
    paired: bool = Field(description="False once another account has paired the device")
    online: bool
    power_on: bool
    light_on: bool
    target_temp_c: float = Field(description="The device's value, never a pending one")
    target_humidity: float = Field(description="The device's value, never a pending one")
    temp_alert_min: float
    temp_alert_max: float
    hum_alert_min: float
    hum_alert_max: float
    last_temp_c: float | None
    last_humidity: float | None
    last_reading_at: datetime | None = Field(description="When the last values were measured")
    last_seen_at: datetime | None
    settings_state: SettingsState
    pending_command_id: UUID | None = Field(description="The pending setTargets command")


class CabinetUpdate(RequestModel):
    name: Omittable[Name] = None
    temp_alert_min: Omittable[TempC] = None
    temp_alert_max: Omittable[TempC] = None
    hum_alert_min: Omittable[Humidity] = None
    hum_alert_max: Omittable[Humidity] = None


class Targets(RequestModel):
    target_temp_c: Annotated[StrictFloat, Field(ge=10, le=25), Rounded]
    target_humidity: Annotated[StrictFloat, Field(ge=50, le=80), Rounded]


class DeviceState(ApiModel):
    version: StrictInt = Field(ge=0, le=MAX_SAFE_INTEGER)
    power_on: StrictBool
    light_on: StrictBool
    # Wider than `Targets`, so that an unusual panel setting cannot block readings.
    target_temp_c: TempC
    target_humidity: Humidity
