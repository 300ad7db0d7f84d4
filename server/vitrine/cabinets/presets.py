"""The settings that a new cabinet starts with. They are common advice, not a standard."""

from dataclasses import dataclass

from vitrine.cabinets.models import Category


@dataclass(frozen=True)
class Preset:
    target_temp_c: float
    target_humidity: float
    temp_alert_min: float
    temp_alert_max: float
    hum_alert_min: float
    hum_alert_max: float


PRESETS = {
    Category.CIGAR: Preset(18, 69, 15, 21, 62, 75),
    Category.WINE: Preset(13, 65, 10, 16, 50, 78),
    Category.WATCH: Preset(20, 50, 15, 25, 35, 60),
    Category.TEA: Preset(20, 55, 15, 26, 40, 70),
}
