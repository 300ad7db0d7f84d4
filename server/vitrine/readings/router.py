from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vitrine.cabinets.devices import CurrentDevice
from vitrine.context import Context
from vitrine.readings import chart, ingest
from vitrine.readings.schemas import Chart, ChartRange, IngestResult, ReadingBatch
from vitrine.tokens.dependencies import UserId

router = APIRouter(tags=["readings"])


@router.post("/device/readings")
async def report_readings(
    body: ReadingBatch, context: Context, device: CurrentDevice
) -> IngestResult:
    """Resending a batch changes nothing."""
    return await ingest.ingest_batch(context, device, body)


@router.get("/cabinets/{id}/readings")
async def get_chart(
    id: UUID,
    chart_range: Annotated[ChartRange, Query(alias="range")],
    context: Context,
    user_id: UserId,
) -> Chart:
    """24h has single readings, 7d has 168 hourly averages, and 30d has 180 four-hourly ones."""
    return await chart.get_chart(context, user_id, id, chart_range)
