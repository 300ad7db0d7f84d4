from typing import Annotated

from fastapi import APIRouter, Form, UploadFile
from pydantic import Json

from vitrine.context import Context, Now, Session
from vitrine.imports import service
from vitrine.imports.schemas import ImportChoices, ImportPreview, ImportResult
from vitrine.tokens.dependencies import UserId

router = APIRouter(prefix="/imports", tags=["imports"])

Choices = Annotated[Json[ImportChoices] | None, Form()]


@router.post("/preview")
async def preview_import(
    file: UploadFile, session: Session, user_id: UserId, now: Now, choices: Choices = None
) -> ImportPreview:
    """Parses a CSV, TSV or .xlsx file of at most 10 MB and 20,000 rows. Stores nothing."""
    content = await file.read()
    return await service.preview_import(session, user_id, content, choices or ImportChoices(), now)


@router.post("", status_code=201)
async def import_items(
    file: UploadFile, context: Context, session: Session, user_id: UserId, choices: Choices = None
) -> ImportResult:
    """Adds the preview's `items` in one transaction. Repeating it adds nothing.

    Answers 422 with IMPORT_QUESTION_OPEN while a question of the preview has no answer.
    """
    content = await file.read()
    return await service.import_items(
        session, user_id, content, choices or ImportChoices(), context.clock
    )
