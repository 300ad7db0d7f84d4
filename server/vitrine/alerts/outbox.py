"""The job that sends queued alert e-mails, so that ingest never waits for SMTP."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from vitrine.alerts.models import AlertMailRow, AlertRow
from vitrine.alerts.templates import render_alert_mail
from vitrine.cabinets.models import CabinetRow
from vitrine.context import AppContext
from vitrine.mail import MailError
from vitrine.users.models import UserRow

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(minutes=5)


async def send_alert_mails(context: AppContext) -> None:
    async with context.create_session() as session:
        result = await session.scalars(
            select(AlertRow.id)
            .join(AlertMailRow)
            .where(AlertMailRow.next_attempt_at <= context.clock())
            .order_by(AlertRow.sequence)
        )
        alert_ids = result.all()
    for alert_id in alert_ids:
        if not await _claim_mail(context, alert_id):
            continue
        try:
            await _send_alert_mail(context, alert_id)
        except MailError as error:
            logger.warning("The e-mail for alert %s was not sent: %s", alert_id, error)
        else:
            await _mark_mail_done(context, alert_id)


async def _claim_mail(context: AppContext, alert_id: UUID) -> bool:
    """Schedule the retry before the attempt, and return False if another run has done so.

    The job's lock is not enough: a database restart releases it while this run continues.
    """
    now = context.clock()
    statement = (
        update(AlertMailRow)
        .where(AlertMailRow.alert_id == alert_id, AlertMailRow.next_attempt_at <= now)
        .values(next_attempt_at=now + RETRY_INTERVAL)
    )
    async with context.autocommit_engine.connect() as connection:
        return (await connection.execute(statement)).rowcount == 1


async def _send_alert_mail(context: AppContext, alert_id: UUID) -> None:
    """Send nothing if the alert was deleted, or e-mails were turned off, since it was queued."""
    async with context.create_session() as session:
        result = await session.execute(
            select(AlertRow, CabinetRow.name, UserRow)
            .join_from(AlertRow, CabinetRow)
            .join_from(CabinetRow, UserRow)
            .where(AlertRow.id == alert_id, UserRow.alert_emails_enabled)
        )
        row = result.first()
    if row is not None:
        await context.mailer.send_mail(render_alert_mail(*row))


async def _mark_mail_done(context: AppContext, alert_id: UUID) -> None:
    statement = update(AlertMailRow).where(AlertMailRow.alert_id == alert_id)
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(statement.values(next_attempt_at=None))
