from fastapi import APIRouter

from vitrine.context import Context, Session
from vitrine.tokens.dependencies import UserId
from vitrine.users import service
from vitrine.users.schemas import User, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(context: Context, session: Session, user_id: UserId) -> User:
    user = await service.get_user(session, user_id)
    return await service.serialize_user(context, session, user)


@router.patch("/me")
async def update_me(body: UserUpdate, context: Context, session: Session, user_id: UserId) -> User:
    user = await service.update_user(session, user_id, body)
    return await service.serialize_user(context, session, user)


@router.delete("/me", status_code=204)
async def delete_me(session: Session, user_id: UserId) -> None:
    await service.delete_user(session, user_id)
