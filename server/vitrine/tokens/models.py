from datetime import datetime

from sqlalchemy.orm import Mapped

from vitrine.database import Base, OwnerId, PrimaryKey


class TokenRow(Base):
    """A JWT is valid only while the row that its `jti` claim names exists."""

    __tablename__ = "tokens"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[OwnerId]
    expires_at: Mapped[datetime]
