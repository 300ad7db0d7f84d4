import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.cabinets.service import resolve_cabinet_id
from vitrine.clock import Clock
from vitrine.dates import check_not_in_future
from vitrine.errors import ApiError, ErrorCode, InvalidFieldsError
from vitrine.imports.account import load_account, load_item_ids
from vitrine.imports.preview import build_preview
from vitrine.imports.schemas import ImportChoices, ImportField, ImportPreview, ImportResult
from vitrine.items.service import check_item_limit, insert_items
from vitrine.users.service import get_user

# The worker count bounds the memory that parsing takes.
executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="import")


async def preview_import(
    session: AsyncSession, owner_id: UUID, content: bytes, choices: ImportChoices, now: datetime
) -> ImportPreview:
    if choices.stored_at:
        check_not_in_future("choices.storedAt", choices.stored_at, now)
    if choices.cabinet_id:
        choices.cabinet_id = await resolve_cabinet_id(session, owner_id, choices.cabinet_id)
    account = await load_account(session, owner_id, now)
    # Returns the connection to the pool while the file is parsed.
    await session.close()
    loop = asyncio.get_running_loop()
    preview = await loop.run_in_executor(executor, build_preview, content, choices, account)
    await check_item_limit(session, owner_id, len(preview.items))
    return preview


async def import_items(
    session: AsyncSession, owner_id: UUID, content: bytes, choices: ImportChoices, clock: Clock
) -> ImportResult:
    preview = await preview_import(session, owner_id, content, choices, clock())
    if all(column.field is not ImportField.NAME for column in preview.columns):
        raise InvalidFieldsError({"choices.columns": "one column must be the name"})
    if open_ids := [question.id for question in preview.questions if question.answer is None]:
        message = f"choices.answers must answer the questions {open_ids}"
        raise ApiError(422, ErrorCode.IMPORT_QUESTION_OPEN, message)

    await get_user(session, owner_id, lock=True)
    # A concurrent import of the same file may have committed since the preview.
    item_ids, deleted_ids = await load_item_ids(session, owner_id)
    used_ids = item_ids | deleted_ids
    items = [item for item in preview.items if item.id not in used_ids]
    await insert_items(session, owner_id, items, clock())
    await session.commit()
    return ImportResult(
        added_count=len(items),
        existing_count=preview.existing_count + len(preview.items) - len(items),
        error_count=len(preview.row_errors),
    )
