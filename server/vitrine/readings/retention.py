from datetime import timedelta

from sqlalchemy import delete, select

from vitrine.cabinets.models import CabinetRow
from vitrine.context import AppContext
from vitrine.readings.models import RETENTION, HourlyReadingRow, ReadingRow

CABINETS_PER_BATCH = 200


async def delete_old_readings(context: AppContext) -> None:
    """Delete readings, and whole rollup hours, that are older than `RETENTION`.

    Each short statement uses the primary key and touches only rows that ingest no longer accepts,
    so it never blocks ingest.
    """
    cutoff = context.clock() - RETENTION
    async with context.autocommit_engine.connect() as connection:
        cabinet_ids = (await connection.scalars(select(CabinetRow.id))).all()
        for start_index in range(0, len(cabinet_ids), CABINETS_PER_BATCH):
            batch = cabinet_ids[start_index : start_index + CABINETS_PER_BATCH]
            await connection.execute(
                delete(ReadingRow).where(ReadingRow.cabinet_id.in_(batch), ReadingRow.at < cutoff)
            )
            await connection.execute(
                delete(HourlyReadingRow).where(
                    HourlyReadingRow.cabinet_id.in_(batch),
                    HourlyReadingRow.hour <= cutoff - timedelta(hours=1),
                )
            )
