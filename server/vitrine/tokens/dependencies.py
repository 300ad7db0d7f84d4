from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from vitrine.context import Context
from vitrine.errors import UnauthorizedError
from vitrine.tokens.service import Identity, authenticate_token

user_bearer = HTTPBearer(scheme_name="userToken", bearerFormat="JWT", auto_error=False)


async def get_identity(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(user_bearer)],
) -> Identity:
    if credentials is None:
        raise UnauthorizedError("Authorization header with a bearer token is required")
    return await authenticate_token(context, credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_user_id(identity: CurrentIdentity) -> UUID:
    return identity.user_id


UserId = Annotated[UUID, Depends(get_user_id)]
