"""The sign-in e-mail in each language."""

from vitrine.mail import Mail
from vitrine.users.models import Locale

SUBJECTS = {
    Locale.EN: "{code} is your Vitrine code",
    Locale.FR: "{code} est votre code Vitrine",
    Locale.DE: "{code} ist dein Vitrine-Code",
    Locale.ZH: "{code} 是你的 Vitrine 验证码",
}

TEXTS = {
    Locale.EN: (
        "Enter this code in Vitrine to sign in:\n\n{code}\n\n"
        "It works once and expires in {minutes} minutes. "
        "If you did not ask for it, you can ignore this e-mail.\n"
    ),
    Locale.FR: (
        "Saisissez ce code dans Vitrine pour vous connecter :\n\n{code}\n\n"
        "Il ne sert qu’une fois et expire dans {minutes} minutes. "
        "Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.\n"
    ),
    Locale.DE: (
        "Gib diesen Code in Vitrine ein, um dich anzumelden:\n\n{code}\n\n"
        "Er gilt einmal und läuft in {minutes} Minuten ab. "
        "Falls du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n"
    ),
    Locale.ZH: (
        "请在 Vitrine 中输入以下验证码登录：\n\n{code}\n\n"
        "验证码仅可使用一次，{minutes} 分钟后失效。如非本人操作，请忽略此邮件。\n"
    ),
}


def render_code_mail(email: str, locale: Locale, code: str, lifetime_minutes: int) -> Mail:
    return Mail(
        to=email,
        subject=SUBJECTS[locale].format(code=code),
        text=TEXTS[locale].format(code=code, minutes=lifetime_minutes),
    )
