from fastapi import APIRouter, Request

from vitrine.auth import service
from vitrine.auth.schemas import CodeRequest, SignInResult, VerifyRequest
from vitrine.context import Context, Session
from vitrine.tokens.dependencies import CurrentIdentity
from vitrine.tokens.service import revoke_token

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(
    body: CodeRequest, request: Request, context: Context, session: Session
) -> None:
    """E-mails a sign-in code. The response is the same for known and unknown addresses."""
    client_ip = request.client.host if request.client else ""
    await service.send_code(context, session, body, client_ip)


@router.post("/verify")
async def verify_code(body: VerifyRequest, context: Context, session: Session) -> SignInResult:
    """Signs in, or signs up. Answers 401 with CODE_INCORRECT or CODE_EXPIRED."""
    return await service.verify_code(context, session, body)


@router.post("/logout", status_code=204)
async def sign_out(session: Session, identity: CurrentIdentity) -> None:
    await revoke_token(session, identity.token_id)
