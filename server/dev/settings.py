from dev.demo import DEMO_EMAIL
from vitrine.config import Settings

RAISED_SIGN_IN_LIMIT = 100_000


def create_dev_settings(
    database_url: str, smtp_port: int = 25, public_url: str = "http://localhost"
) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret="development-secret-not-for-production-use",
        smtp_url=f"smtp://127.0.0.1:{smtp_port}",
        mail_from="Vitrine <no-reply@vitrine.example>",
        public_url=public_url,
        hourly_codes_per_ip=RAISED_SIGN_IN_LIMIT,
        hourly_codes_by_address={DEMO_EMAIL: RAISED_SIGN_IN_LIMIT},
    )
