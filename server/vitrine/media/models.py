from sqlalchemy.orm import Mapped

from vitrine.database import Base, OwnerId, PrimaryKey

PHOTO_URL_PREFIX = "/media/"


class PhotoRow(Base):
    """One upload, as two JPEG files. A row never changes, so clients may cache it forever."""

    __tablename__ = "photos"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[OwnerId]
    thumbnail_jpeg: Mapped[bytes]
    full_jpeg: Mapped[bytes]
