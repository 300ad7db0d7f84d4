"""The air inside a simulated cabinet."""

import random

from dev.simulator.schemas import Climate, State

ROOM_CLIMATE = Climate(temp_c=22, humidity=45)
FAULT_HUMIDITY = 85
# The share of the distance to the target that one reading interval covers.
POWERED_DRIFT_RATE = 0.2
UNPOWERED_DRIFT_RATE = 0.01


def get_target_climate(state: State) -> Climate:
    return Climate(temp_c=state.target_temp_c, humidity=state.target_humidity)


def drift_climate(climate: Climate, state: State, run_humid: bool) -> Climate:
    """Return the climate one reading interval later."""
    target = get_target_climate(state) if state.power_on else ROOM_CLIMATE
    rate = POWERED_DRIFT_RATE if state.power_on else UNPOWERED_DRIFT_RATE
    temp_c = climate.temp_c + rate * (target.temp_c - climate.temp_c) + random.gauss(0, 0.03)
    humidity = climate.humidity + rate * (target.humidity - climate.humidity) + random.gauss(0, 0.1)
    return Climate(
        temp_c=round(temp_c, 2), humidity=FAULT_HUMIDITY if run_humid else round(humidity, 2)
    )
