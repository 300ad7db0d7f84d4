"""Issues, checks and revokes users' bearer tokens."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import AppContext
from vitrine.errors import ErrorCode, UnauthorizedError
from vitrine.tokens.models import TokenRow
from vitrine.users.models import UserRow

TOKEN_LIFETIME = timedelta(days=365)
ALGORITHM = "HS256"

SELECT_OWNER_ID = select(TokenRow.owner_id).where(
    TokenRow.id == bindparam("token_id"), TokenRow.expires_at > bindparam("now")
)


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    token_id: UUID


def issue_token(context: AppContext, session: AsyncSession, user_id: UUID) -> str:
    row = TokenRow(id=uuid4(), owner_id=user_id, expires_at=context.clock() + TOKEN_LIFETIME)
    session.add(row)
    claims = {"sub": str(user_id), "jti": str(row.id), "exp": row.expires_at}
    return jwt.encode(claims, _load_key(context), ALGORITHM)


async def authenticate_token(context: AppContext, token: str) -> Identity:
    try:
        # PyJWT would compare `exp` with the system time; the query uses the context's clock.
        claims = jwt.decode(
            token,
            _load_key(context),
            algorithms=[ALGORITHM],
            options={"require": ["jti", "sub"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("bearer token is not a valid user token") from None

    token_id = UUID(claims["jti"])
    # The connection returns to the pool at once, because the route may be a long poll.
    async with context.autocommit_engine.connect() as connection:
        parameters = {"token_id": token_id, "now": context.clock()}
        user_id = await connection.scalar(SELECT_OWNER_ID, parameters)
        if user_id is not None:
            return Identity(user_id, token_id)
        # The app keeps its unsynced edits after any other 401, and deletes them after this one.
        if not await connection.scalar(select(UserRow.id).where(UserRow.id == UUID(claims["sub"]))):
            raise UnauthorizedError("the token's account was deleted", ErrorCode.ACCOUNT_DELETED)
    raise UnauthorizedError("bearer token is expired or revoked")


async def revoke_token(session: AsyncSession, token_id: UUID) -> None:
    await session.execute(delete(TokenRow).where(TokenRow.id == token_id))
    await session.commit()


async def delete_expired_tokens(context: AppContext) -> None:
    async with context.engine.begin() as connection:
        await connection.execute(delete(TokenRow).where(TokenRow.expires_at <= context.clock()))


def _load_key(context: AppContext) -> jwt.Key:
    return jwt.Key.from_secret(context.settings.jwt_secret.get_secret_value(), ALGORITHM)
