"""The alert e-mail in each language."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_time
from babel.numbers import format_decimal

from vitrine.alerts.models import AlertRow, AlertType
from vitrine.mail import Mail
from vitrine.users.models import Locale, Unit, UserRow


@dataclass(frozen=True)
class Template:
    subjects: dict[AlertType, str]
    threshold_text: str
    offline_text: str
    footer: str


TEMPLATES = {
    Locale.EN: Template(
        subjects={
            AlertType.TEMP_HIGH: "{cabinet}: temperature rose to {value}",
            AlertType.TEMP_LOW: "{cabinet}: temperature fell to {value}",
            AlertType.HUM_HIGH: "{cabinet}: humidity rose to {value}",
            AlertType.HUM_LOW: "{cabinet}: humidity fell to {value}",
            AlertType.OFFLINE: "{cabinet} is offline",
        },
        threshold_text="{cabinet} measured {value} on {date} at {time}. Your limit is {limit}.",
        offline_text=(
            "{cabinet} has sent no reading since {date} at {time}. Check its power and your Wi-Fi."
        ),
        footer="Open Vitrine for the latest readings. You can turn these e-mails off in Settings.",
    ),
    Locale.FR: Template(
        subjects={
            AlertType.TEMP_HIGH: "{cabinet} : la température est montée à {value}",
            AlertType.TEMP_LOW: "{cabinet} : la température est descendue à {value}",
            AlertType.HUM_HIGH: "{cabinet} : l’humidité est montée à {value}",
            AlertType.HUM_LOW: "{cabinet} : l’humidité est descendue à {value}",
            AlertType.OFFLINE: "{cabinet} est hors ligne",
        },
        threshold_text="{cabinet} a mesuré {value} le {date} à {time}. Votre seuil est de {limit}.",
        offline_text=(
            "{cabinet} n’a envoyé aucune mesure depuis le {date} à {time}. "
            "Vérifiez son alimentation et votre Wi-Fi."
        ),
        footer=(
            "Ouvrez Vitrine pour voir les dernières mesures. "
            "Vous pouvez désactiver ces e-mails dans les réglages."
        ),
    ),
    Locale.DE: Template(
        subjects={
            AlertType.TEMP_HIGH: "{cabinet}: Temperatur auf {value} gestiegen",
            AlertType.TEMP_LOW: "{cabinet}: Temperatur auf {value} gefallen",
            AlertType.HUM_HIGH: "{cabinet}: Luftfeuchte auf {value} gestiegen",
            AlertType.HUM_LOW: "{cabinet}: Luftfeuchte auf {value} gefallen",
            AlertType.OFFLINE: "{cabinet} ist offline",
        },
        threshold_text=(
            "{cabinet} hat am {date} um {time} {value} gemessen. Dein Grenzwert ist {limit}."
        ),
        offline_text=(
            "{cabinet} hat seit dem {date} um {time} keinen Messwert gesendet. "
            "Prüfe die Stromversorgung und dein WLAN."
        ),
        footer=(
            "Öffne Vitrine, um die neuesten Messwerte zu sehen. "
            "Du kannst diese E-Mails in den Einstellungen ausschalten."
        ),
    ),
    Locale.ZH: Template(
        subjects={
            AlertType.TEMP_HIGH: "{cabinet}：温度升至 {value}",
            AlertType.TEMP_LOW: "{cabinet}：温度降至 {value}",
            AlertType.HUM_HIGH: "{cabinet}：湿度升至 {value}",
            AlertType.HUM_LOW: "{cabinet}：湿度降至 {value}",
            AlertType.OFFLINE: "{cabinet}已离线",
        },
        threshold_text="{cabinet}于 {date} {time} 测得 {value}，设定的限值为 {limit}。",
        offline_text="{cabinet}自 {date} {time} 起未发送读数。请检查电源和 Wi-Fi。",
        footer="打开 Vitrine 查看最新读数。可在“设置”中关闭此类邮件。",
    ),
}


def format_measurement(value: float, alert_type: AlertType, user: UserRow) -> str:
    symbol = "%"
    if alert_type in (AlertType.TEMP_HIGH, AlertType.TEMP_LOW):
        symbol = f"°{user.unit}"
        value = value * 9 / 5 + 32 if user.unit is Unit.FAHRENHEIT else value
    return f"{format_decimal(value, '0.#', locale=user.locale.value)} {symbol}"


def render_alert_mail(alert: AlertRow, cabinet_name: str, user: UserRow) -> Mail:
    template = TEMPLATES[user.locale]
    local_time = (alert.offline_since or alert.at).astimezone(ZoneInfo(user.time_zone))
    fields = {
        "cabinet": cabinet_name,
        "date": format_date(local_time.date(), "long", locale=user.locale.value),
        "time": format_time(local_time.time(), "short", locale=user.locale.value),
    }
    text = template.offline_text
    if alert.value is not None and alert.limit is not None:
        text = template.threshold_text
        fields["value"] = format_measurement(alert.value, alert.type, user)
        fields["limit"] = format_measurement(alert.limit, alert.type, user)
    return Mail(
        to=user.email,
        subject=template.subjects[alert.type].format(**fields),
        text=f"{text.format(**fields)}\n\n{template.footer}\n",
        id=alert.id,
    )
