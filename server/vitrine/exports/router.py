from typing import Any
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse

from vitrine.context import Context, Session
from vitrine.exports import service
from vitrine.exports.archive import stream_archive
from vitrine.tokens.dependencies import UserId

router = APIRouter(prefix="/exports", tags=["exports"])


class CsvResponse(Response):
    media_type = "text/csv"


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


FILE = {"schema": {"type": "string"}}
# As `response_class`, these classes would give the JSON errors their media type in OpenAPI too.
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {CsvResponse.media_type: FILE}}}
ZIP_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {ZipResponse.media_type: FILE}}}


def build_headers(file_name: str) -> dict[str, str]:
    disposition = f'attachment; filename="{file_name}"'
    return {"Content-Disposition": disposition, "Cache-Control": "no-store"}


@router.get("/items", response_class=Response, responses=CSV_RESPONSES)
async def export_items(session: Session, user_id: UserId) -> Response:
    """`POST /imports` reads this file back unchanged."""
    content = await service.export_items(session, user_id)
    return CsvResponse(content, headers=build_headers("items.csv"))


@router.get("/tastings", response_class=Response, responses=CSV_RESPONSES)
async def export_tastings(session: Session, user_id: UserId) -> Response:
    content = await service.export_tastings(session, user_id)
    return CsvResponse(content, headers=build_headers("tastings.csv"))


@router.get("/cabinets/{id}/readings", response_class=Response, responses=CSV_RESPONSES)
async def export_readings(id: UUID, session: Session, user_id: UserId) -> Response:
    content = await service.export_readings(session, user_id, id)
    return CsvResponse(content, headers=build_headers("readings.csv"))


@router.get("/account", response_class=Response, responses=ZIP_RESPONSES)
async def export_account(context: Context, user_id: UserId) -> Response:
    """Every record as JSON, the CSV exports and the photos."""
    return ZipResponse(stream_archive(context, user_id), headers=build_headers("vitrine.zip"))
