import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from varanda.billing.models import Fund
from varanda.core.database import Base, Cents, CondoEntity, Entity


class ExpenseCategory(StrEnum):
    STAFF = "staff"
    WATER = "water"
    ENERGY = "energy"
    GAS = "gas"
    ELEVATORS = "elevators"
    MAINTENANCE = "maintenance"
    CLEANING = "cleaning"
    SECURITY = "security"
    GARDEN = "garden"
    INSURANCE = "insurance"
    ADMINISTRATION = "administration"
    TAXES = "taxes"
    WORKS = "works"
    OTHER = "other"


METERED_CATEGORIES = (ExpenseCategory.WATER, ExpenseCategory.ENERGY, ExpenseCategory.GAS)


class Expense(CondoEntity):
    __tablename__ = "expenses"
    __table_args__ = (
        Index(None, "condo_id", "date", "id"),
        Index(None, "condo_id", "category", "date", "id"),
        Index(None, "condo_id", "supplier_key", "date", "id"),
        Index(None, "condo_id", "next_due_on", postgresql_where=text("next_due_on IS NOT NULL")),
        CheckConstraint("amount_cents > 0", name="positive_amount"),
    )

    category: Mapped[ExpenseCategory]
    description: Mapped[str]
    # `fold_text(description)`, so that a search need not fold every row.
    description_key: Mapped[str]
    supplier: Mapped[str] = mapped_column(server_default="")
    # `fold_text(supplier)`, so that spellings of one supplier group together.
    supplier_key: Mapped[str] = mapped_column(server_default="")
    amount_cents: Mapped[Cents]
    date: Mapped[dt.date]
    fund: Mapped[Fund] = mapped_column(server_default=Fund.ORDINARY)
    # In m³ for water and gas, and in kWh for energy.
    consumption: Mapped[int | None]
    receipt_file_ids: Mapped[list[UUID]] = mapped_column(server_default="{}")
    # The reason why only managers may open the receipts.
    receipt_restriction: Mapped[str | None]
    # Set on the latest expense of a recurring series: the date of the next draft.
    next_due_on: Mapped[dt.date | None]
    source_title: Mapped[str | None]
    source_path: Mapped[str | None]
    # Identifies the imported row, so that it is recognized even after an edit or a void.
    import_key: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    voided_at: Mapped[dt.datetime | None]


IS_COUNTED = Expense.voided_at.is_(None)


class ExpenseRevision(Entity):
    """An edit or a void. The values are `ExpenseValues`; `after` is NULL for a void."""

    __tablename__ = "expense_revisions"

    expense_id: Mapped[UUID] = mapped_column(ForeignKey("expenses.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str]
    before: Mapped[dict[str, Any]] = mapped_column(JSONB)
    after: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    removed_file_ids: Mapped[list[UUID]] = mapped_column(server_default="{}")


class ExpenseQuestion(CondoEntity):
    __tablename__ = "expense_questions"
    __table_args__ = (Index(None, "condo_id", postgresql_where=text("answer IS NULL")),)

    expense_id: Mapped[UUID] = mapped_column(ForeignKey("expenses.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    answer: Mapped[str | None]
    answered_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class CondoKeyed(Base):
    """A table whose primary key starts with the condo."""

    __abstract__ = True

    condo_id: Mapped[UUID] = mapped_column(ForeignKey("condos.id"), primary_key=True, sort_order=-1)


class MonthlyTotal(CondoKeyed):
    """A rollup of the expenses that are not void, written only by `ledger.rebuild_totals`."""

    __tablename__ = "monthly_totals"

    month: Mapped[dt.date] = mapped_column(primary_key=True)
    category: Mapped[ExpenseCategory] = mapped_column(primary_key=True)
    amount_cents: Mapped[Cents]
    # The parts of `amount_cents` that the reserve fund paid, and that have a receipt.
    reserve_cents: Mapped[Cents]
    receipted_cents: Mapped[Cents]
    expense_count: Mapped[int]


class ClosedMonth(CondoKeyed):
    __tablename__ = "closed_months"

    month: Mapped[dt.date] = mapped_column(primary_key=True)


class BudgetAmount(CondoKeyed):
    __tablename__ = "budget_amounts"

    year: Mapped[int] = mapped_column(primary_key=True)
    category: Mapped[ExpenseCategory] = mapped_column(primary_key=True)
    amount_cents: Mapped[Cents]


class OpeningBalance(CondoKeyed):
    """What a fund held before the first recorded income or expense."""

    __tablename__ = "opening_balances"

    fund: Mapped[Fund] = mapped_column(primary_key=True)
    amount_cents: Mapped[Cents]
