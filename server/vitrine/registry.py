"""Connects the domains to the application. Models are found by `vitrine.migrations`."""

from vitrine.alerts.offline import raise_offline_alerts
from vitrine.alerts.outbox import send_alert_mails
from vitrine.alerts.router import router as alerts_router
from vitrine.alerts.thresholds import raise_threshold_alerts
from vitrine.auth.router import router as auth_router
from vitrine.auth.service import delete_old_codes
from vitrine.body_limit import MULTIPART_OVERHEAD_BYTES, BodyLimit
from vitrine.cabinets.router import router as cabinets_router
from vitrine.care.router import router as care_router
from vitrine.commands.router import router as commands_router
from vitrine.commands.service import delete_old_commands
from vitrine.context import Hooks
from vitrine.errors import ErrorCode
from vitrine.exports.router import router as exports_router
from vitrine.health.router import router as health_router
from vitrine.imports.router import router as imports_router
from vitrine.imports.tables import MAX_FILE_BYTES
from vitrine.items.router import router as items_router
from vitrine.items.service import count_item_points
from vitrine.media.images import MAX_PHOTO_BYTES
from vitrine.media.router import router as media_router
from vitrine.pairing.router import router as pairing_router
from vitrine.pairing.service import delete_old_pairings
from vitrine.readings.retention import delete_old_readings
from vitrine.readings.router import router as readings_router
from vitrine.reminders.router import router as reminders_router
from vitrine.reminders.service import count_inspection_points, create_default_inspection
from vitrine.reports.router import router as reports_router
from vitrine.reports.snapshots import generate_reports
from vitrine.scheduler import Job
from vitrine.tastings.router import router as tastings_router
from vitrine.tastings.service import count_tasting_points
from vitrine.tokens.service import delete_expired_tokens
from vitrine.users.router import router as users_router

# Routes are matched in this order, so the busiest come first.
ROUTERS = [
    readings_router,
    commands_router,
    cabinets_router,
    alerts_router,
    items_router,
    media_router,
    tastings_router,
    reminders_router,
    care_router,
    reports_router,
    imports_router,
    exports_router,
    pairing_router,
    auth_router,
    users_router,
    health_router,
]

JOBS = [
    Job(raise_offline_alerts, "* * * * *"),
    Job(send_alert_mails, "* * * * *"),
    # A month ends on a quarter of an hour in every time zone.
    Job(generate_reports, "*/15 * * * *"),
    Job(delete_old_readings, "7 * * * *"),
    Job(delete_old_codes, "17 * * * *"),
    Job(delete_old_commands, "27 3 * * *"),
    Job(delete_old_pairings, "37 3 * * *"),
    Job(delete_expired_tokens, "47 3 * * *"),
]

HOOKS = Hooks(
    count_points=[count_item_points, count_tasting_points, count_inspection_points],
    on_cabinet_created=[create_default_inspection],
    on_reading_out_of_range=[raise_threshold_alerts],
)

IMPORT_BODY_LIMIT = BodyLimit(
    MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES, ErrorCode.IMPORT_FILE_TOO_LARGE
)

# Paths whose body limit differs from `body_limit.DEFAULT_BODY_LIMIT`.
BODY_LIMITS_BY_PATH = {
    "/media": BodyLimit(MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES, ErrorCode.PHOTO_TOO_LARGE),
    "/imports": IMPORT_BODY_LIMIT,
    "/imports/preview": IMPORT_BODY_LIMIT,
}
