from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base, PrimaryKey


class SignInCodeRow(Base):
    """One request for a code. It outlives the code, because the rate limits count these rows.

    The hashes are keyed, so the table holds no address that account deletion would have to remove.
    """

    __tablename__ = "sign_in_codes"

    id: Mapped[PrimaryKey]
    email_hash: Mapped[bytes] = mapped_column(index=True)
    client_ip_hash: Mapped[bytes] = mapped_column(index=True)
    code_hash: Mapped[bytes]
    # 0 until the e-mail is sent, and again once the code is used.
    remaining_attempts: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
