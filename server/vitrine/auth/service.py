"""Sign-in with a one-time code sent by e-mail."""

import hmac
import logging
import math
import secrets
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.auth.models import SignInCodeRow
from vitrine.auth.schemas import CodeRequest, SignInResult, VerifyRequest
from vitrine.auth.templates import render_code_mail
from vitrine.context import AppContext
from vitrine.database import acquire_lock
from vitrine.errors import ApiError, ErrorCode
from vitrine.mail import MailError
from vitrine.tokens.service import issue_token
from vitrine.users.models import Locale
from vitrine.users.service import create_user, find_user, serialize_user

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


def generate_random_code(_email: str) -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def send_code(
    context: AppContext, session: AsyncSession, request: CodeRequest, client_ip: str
) -> None:
    code = context.generate_code(request.email)
    row = await _reserve_code(context, session, request.email, code, client_ip)
    mail = render_code_mail(request.email, request.locale or Locale.EN, code, CODE_LIFETIME_MINUTES)
    try:
        await context.mailer.send_mail(mail)
    except MailError as error:
        logger.warning("A sign-in code was not sent: %s", error)
        # An SMTP outage must not use up the address's hourly limit.
        await session.delete(row)
        await session.commit()
        raise ApiError(503, ErrorCode.MAIL_NOT_SENT, "the code was not sent") from error
    row.remaining_attempts = MAX_ATTEMPTS
    await session.commit()


async def verify_code(
    context: AppContext, session: AsyncSession, request: VerifyRequest
) -> SignInResult:
    await acquire_lock(session, f"sign-in-address:{request.email}")
    await _consume_code(context, session, request.email, request.code)
    user = await find_user(session, request.email)
    if user is None:
        user = await create_user(session, request.email, request, context.clock())
    token = issue_token(context, session, user.id)
    await session.commit()
    return SignInResult(token=token, user=await serialize_user(context, session, user))


async def delete_old_codes(context: AppContext) -> None:
    cutoff = context.clock() - RATE_LIMIT_WINDOW
    async with context.engine.begin() as connection:
        await connection.execute(delete(SignInCodeRow).where(SignInCodeRow.created_at <= cutoff))


def _hash_value(context: AppContext, value: str) -> bytes:
    key = context.settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"sign-in:{value}".encode(), "sha256")


async def _reserve_code(
    context: AppContext, session: AsyncSession, email: str, code: str, client_ip: str
) -> SignInCodeRow:
    """Check both rate limits and commit the row, so that no lock is held during SMTP."""
    await acquire_lock(session, f"sign-in-address:{email}")
    await acquire_lock(session, f"sign-in-ip:{client_ip}")
    now, settings = context.clock(), context.settings
    row = SignInCodeRow(
        email_hash=_hash_value(context, email),
        client_ip_hash=_hash_value(context, client_ip),
        code_hash=_hash_value(context, f"{email}:{code}"),
        created_at=now,
    )
    address_limit = settings.hourly_codes_by_address.get(email, settings.hourly_codes_per_address)
    same_address = SignInCodeRow.email_hash == row.email_hash
    same_ip = SignInCodeRow.client_ip_hash == row.client_ip_hash
    retry_seconds = max(
        await _get_retry_seconds(session, same_address, address_limit, now),
        await _get_retry_seconds(session, same_ip, settings.hourly_codes_per_ip, now),
    )
    if retry_seconds > 0:
        message = f"too many codes requested; retry in {retry_seconds} seconds"
        headers = {"Retry-After": str(retry_seconds)}
        raise ApiError(429, ErrorCode.RATE_LIMITED, message, headers=headers)
    session.add(row)
    await session.commit()
    return row


async def _get_retry_seconds(
    session: AsyncSession, condition: ColumnElement[bool], limit: int, now: datetime
) -> int:
    """Return the seconds until fewer than `limit` matching rows lie in the window."""
    created_at = await session.scalar(
        select(SignInCodeRow.created_at)
        .where(condition, SignInCodeRow.created_at > now - RATE_LIMIT_WINDOW)
        .order_by(SignInCodeRow.created_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    if created_at is None:
        return 0
    return math.ceil((created_at + RATE_LIMIT_WINDOW - now).total_seconds())


async def _consume_code(context: AppContext, session: AsyncSession, email: str, code: str) -> None:
    """Accept any live code of `email`, since the first e-mail may arrive after a resend."""
    result = await session.scalars(
        select(SignInCodeRow).where(
            SignInCodeRow.email_hash == _hash_value(context, email),
            SignInCodeRow.created_at > context.clock() - timedelta(minutes=CODE_LIFETIME_MINUTES),
            SignInCodeRow.remaining_attempts > 0,
        )
    )
    rows = result.all()
    if not rows:
        raise ApiError(401, ErrorCode.CODE_EXPIRED, "email has no valid code; request a new one")

    code_hash = _hash_value(context, f"{email}:{code}")
    for row in rows:
        if hmac.compare_digest(row.code_hash, code_hash):
            row.remaining_attempts = 0
            return

    for row in rows:
        row.remaining_attempts -= 1
    await session.commit()
    raise ApiError(401, ErrorCode.CODE_INCORRECT, "code is incorrect")
