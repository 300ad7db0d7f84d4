from typing import Any, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

SetupStatus = Literal["idle", "connecting", "connected", "authFailed", "networkNotFound"]


class JsonModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, extra="forbid")

    def to_json(self) -> dict[str, Any]:
        return self.model_dump(mode="json", by_alias=True)


class State(JsonModel):
    version: int = 1
    power_on: bool = True
    light_on: bool = False
    target_temp_c: float = 20
    target_humidity: float = 60


class Faults(JsonModel):
    reject_password: bool = False
    network_missing: bool = False
    cloud_unreachable: bool = False
    ignore_commands: bool = False
    fail_commands: bool = False
    hold_acks: bool = False
    offline: bool = False
    run_humid: bool = False


class SetupRequest(JsonModel):
    ssid: str = Field(min_length=1)
    password: str
    server_url: str
    pairing_token: str


class PanelChange(JsonModel):
    power_on: bool | None = None
    light_on: bool | None = None
    target_temp_c: float | None = Field(default=None, ge=10, le=25)
    target_humidity: float | None = Field(default=None, ge=50, le=80)


class Climate(JsonModel):
    temp_c: float
    humidity: float


class Memory(JsonModel):
    """What a cabinet keeps across a reboot."""

    secret: str
    server_url: str | None = None
    paired: bool = False
    state: State = Field(default_factory=State)
