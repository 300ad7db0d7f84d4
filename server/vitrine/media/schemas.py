from enum import StrEnum

from pydantic import Field

from vitrine.schemas import ApiModel


class PhotoSize(StrEnum):
    THUMBNAIL = "thumbnail"
    FULL = "full"


class PhotoUpload(ApiModel):
    photo_url: str = Field(description="A path such as /media/{id}, new for each upload")
