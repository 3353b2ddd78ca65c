from datetime import date
from uuid import UUID

from pydantic import Field

from varanda.billing.schemas import FeeShare
from varanda.core.schemas import CalendarDate, DecimalString, Name, PositiveCents, Schema
from varanda.files.schemas import Person
from varanda.identity.models import Occupancy, Role
from varanda.imports.problems import ImportProblem

MAX_INSTALLMENT_COUNT = 36


class InstallmentPlan(Schema):
    total_cents: PositiveCents
    installment_count: int = Field(ge=1, le=MAX_INSTALLMENT_COUNT)
    first_due_date: CalendarDate


class Installment(Schema):
    due_date: date
    amount_cents: int


class LevyInput(InstallmentPlan):
    title: Name


class LevyPreview(Schema):
    """`shares` splits the first installment."""

    installments: list[Installment]
    shares: list[FeeShare]


class IssuedLevy(Schema):
    fee_run_ids: list[UUID]


class UnitChargeInput(Schema):
    unit_id: UUID
    description: Name
    amount_cents: PositiveCents
    due_date: CalendarDate
    is_owner_only: bool = False


class IssuedCharges(Schema):
    charge_ids: list[UUID]


class AgreementInput(InstallmentPlan):
    """Replaces the overdue `chargeIds` of one unit."""

    charge_ids: list[UUID] = Field(min_length=1, max_length=500)


class DebtRow(Schema):
    """An `isImported` row was added by an earlier import, and is skipped."""

    unit_id: UUID
    unit_label: str
    description: str
    amount_cents: int
    due_date: date
    is_imported: bool = False


class DebtPreview(Schema):
    """`importId` is null if there are `errors`."""

    import_id: UUID | None = None
    debts: list[DebtRow]
    errors: list[ImportProblem]


class DebtImport(Schema):
    import_id: UUID


class DebtImportResult(Schema):
    imported_count: int


class AgeBand(Schema):
    """Debt that is `minDays` to `maxDays` late; the last band has no `maxDays`."""

    min_days: int
    max_days: int | None
    amount_cents: int


class OverdueSummary(Schema):
    total_cents: int
    unit_count: int
    bands: list[AgeBand]


class OverdueUnit(Schema):
    id: UUID
    label: str
    overdue_cents: int
    charge_count: int
    day_count: int
    reminded_on: date | None


class Occupant(Schema):
    membership_id: UUID
    person: Person
    email: str
    role: Role
    occupancy: Occupancy | None


class DirectoryUnit(Schema):
    id: UUID
    label: str
    fraction: DecimalString
    owner_names: list[str]
    tenant_names: list[str]
    overdue_cents: int


class UnitAccount(Schema):
    """Covers the charges that the caller may see. `occupants` is empty except for managers.

    `negotiableChargeIds` are the overdue charges that an agreement can replace, and
    `negotiableCents` is their sum with fine and interest.
    """

    id: UUID
    label: str
    fraction: DecimalString
    open_cents: int
    overdue_cents: int
    late_fee_cents: int
    negotiable_charge_ids: list[UUID]
    negotiable_cents: int
    is_certificate_available: bool
    occupants: list[Occupant]


class MoveOut(Schema):
    occupancy: Occupancy
