from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt

from vitrine.alerts.models import AlertType
from vitrine.cabinets.models import Category
from vitrine.cabinets.schemas import MAX_SAFE_INTEGER
from vitrine.schemas import ApiModel, Omittable, RequestModel


class DeviceAlert(ApiModel):
    id: UUID
    sequence: int = Field(description="Higher for each later alert of the account")
    cabinet_id: UUID
    cabinet_name: str
    category: Category = Field(description="The cabinet's category")
    type: AlertType
    value: float | None = Field(description="The reading in °C or %. Null for `offline`")
    limit: float | None = Field(description="The threshold at the time. Null for `offline`")
    offline_since: datetime | None = Field(description="For `offline`, when it was last seen")
    at: datetime
    read: bool


class AlertUpdates(ApiModel):
    unread_count: int
    alerts: list[DeviceAlert] = Field(
        description="After `afterSequence`, oldest first, read or not"
    )
    cursor: int = Field(description="The `afterSequence` of the next request")


class AlertUpdate(RequestModel):
    read: StrictBool


class MarkAlertsRead(RequestModel):
    through_sequence: Omittable[Annotated[StrictInt, Field(ge=0, le=MAX_SAFE_INTEGER)]] = Field(
        None, description="The newest alert that the user has seen. Later ones stay unread"
    )
