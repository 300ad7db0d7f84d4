"""Items and tastings, replayed in time order so that the value log has a real history."""

import csv
import random
from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from pathlib import Path
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.cabinets import get_cabinets_by_category
from vitrine.cabinets.models import Category
from vitrine.context import AppContext
from vitrine.items.models import ItemRow
from vitrine.items.schemas import ItemCreate
from vitrine.items.service import insert_items
from vitrine.items.value_log import log_value_change
from vitrine.money import round_amount
from vitrine.tastings.schemas import TastingCreate
from vitrine.tastings.service import insert_tasting
from vitrine.users.models import UserRow

COLLECTION_PATH = Path(__file__).with_name("collection.tsv")
TASTING_PERIOD_DAYS = 425
RANDOM_TASTING_COUNT = 57
RECENT_TASTING_DAYS_AGO = [0, 2, 6]
# The factor by which each watch's price changes, by the number of days ago.
WATCH_REVALUATIONS = {310: "1.05", 205: "0.9", 120: "1.04", 60: "0.96", 12: "1.03"}
# One bottle of this wine is opened on each of these days, which finishes it.
FINISHED_BRAND, FINISHED_DAYS_AGO = "Château Musar", (190, 40)

# (rating, notes)
IMPRESSIONS: dict[Category, list[tuple[int, str | None]]] = {
    Category.CIGAR: [
        (5, "Cedar and cocoa from the first draw, then espresso. Perfect burn for 70 minutes."),
        (5, "Cream, honey and toasted almond. The extra months of rest have paid off."),
        (4, "Leather and black pepper, sweeter in the last third. Good with aged rum."),
        (4, "Roasted nuts and a little cinnamon. Needed one touch-up."),
        (4, None),
        (3, "Tight draw and a sharp finish. Give the rest of the box another year."),
    ],
    Category.WINE: [
        (5, "Wonderfully long. It kept opening up all evening, and the last glass was the best."),
        (4, "Fresh and precise, with a savory finish. Right with roast chicken."),
        (4, "Quiet at first; much better after an hour of air."),
        (4, None),
        (3, "Still closed. Try again in two years."),
    ],
    Category.TEA: [
        (5, "Thick and sweet, with an aftertaste that lasted through six infusions."),
        (4, "Clean and fragrant. Slightly cooler water suits it."),
        (2, "Steeped too long, and it turned bitter."),
    ],
}


async def seed_collection(context: AppContext, session: AsyncSession, user: UserRow) -> None:
    cabinets = await get_cabinets_by_category(session, user)
    with COLLECTION_PATH.open(encoding="utf-8") as file:
        rows = {int(row.pop("days_ago")): row for row in csv.DictReader(file, delimiter="\t")}
    generator = random.Random(7)
    tasting_days = RECENT_TASTING_DAYS_AGO + generator.sample(
        range(7, TASTING_PERIOD_DAYS), RANDOM_TASTING_COUNT
    )
    now = context.clock()
    items: list[ItemRow] = []

    for days_ago in range(max(rows), -1, -1):
        at = now - timedelta(days=days_ago)
        if row := rows.get(days_ago):
            cabinet = cabinets.get(Category(row["category"]))
            fields = {
                "id": uuid4(),
                "cabinet_id": cabinet and cabinet.id,
                "quantity": int(row["quantity"]),
                "stored_at": at.date(),
                "notes": row["notes"] or None,
            }
            request = ItemCreate.model_validate(row | fields)
            await insert_items(session, user.id, [request], at)
            items.append(await session.get_one(ItemRow, request.id))
        if days_ago in tasting_days:
            stocked = [item for item in items if item.category in IMPRESSIONS and item.quantity > 2]
            await _taste_item(session, generator.choice(stocked), at, generator)
        if days_ago in FINISHED_DAYS_AGO:
            item = next(item for item in items if item.brand == FINISHED_BRAND)
            await _taste_item(session, item, at, generator)
        if factor := WATCH_REVALUATIONS.get(days_ago):
            _revalue_watches(session, items, Decimal(factor), at)


async def _taste_item(
    session: AsyncSession, item: ItemRow, at: datetime, generator: random.Random
) -> None:
    rating, notes = generator.choice(IMPRESSIONS[item.category])
    request = TastingCreate(
        id=uuid4(),
        item_id=item.id,
        at=at.date(),
        rating=rating,
        notes=notes,
        reduce_quantity=item.category is not Category.TEA,
    )
    await insert_tasting(session, item.owner_id, request, at)


def _revalue_watches(
    session: AsyncSession, items: Sequence[ItemRow], factor: Decimal, at: datetime
) -> None:
    for item in items:
        if item.category is Category.WATCH:
            with log_value_change(session, item, at):
                item.unit_price = round_amount(round(item.unit_price * factor, -1), item.currency)
