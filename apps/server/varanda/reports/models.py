from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import CondoEntity


class MonthlyReport(CondoEntity):
    """One publication of a month's accounts. Reopening keeps the row, as history."""

    __tablename__ = "monthly_reports"
    __table_args__ = (
        Index(None, "condo_id", "month", "id"),
        Index(
            "uq_monthly_reports_current",
            "condo_id",
            "month",
            unique=True,
            postgresql_where=text("reopened_at IS NULL"),
        ),
    )

    month: Mapped[date]
    note: Mapped[str]
    # The `ReportFigures` as they were published.
    figures: Mapped[dict[str, Any]] = mapped_column(JSONB)
    published_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reopened_at: Mapped[datetime | None]
    reopen_reason: Mapped[str | None]
