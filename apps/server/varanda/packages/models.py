from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import CondoEntity


class Package(CondoEntity):
    __tablename__ = "packages"
    __table_args__ = (
        Index(None, "condo_id", "collected_at", "id"),
        Index(None, "unit_id", "collected_at", "id"),
        Index(
            None, "created_at", postgresql_where=text("collected_at IS NULL AND NOT is_reminded")
        ),
    )

    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"))
    # Set for a group purchase order, which the other members of the unit do not see.
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    carrier: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"))
    logged_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Both the content of the QR code and the code that the front desk types.
    pickup_token: Mapped[str] = mapped_column(unique=True)
    is_reminded: Mapped[bool] = mapped_column(default=False)
    collected_at: Mapped[datetime | None]
    # The user who recorded the pickup: a recipient, or the front desk.
    confirmed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
