"""Imports the debts that a condo brings from its previous system."""

import re
from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.billing.models import Charge, ChargeKind, ChargeStatus
from varanda.collections.schemas import DebtPreview, DebtRow
from varanda.condos.schemas import UnitDetail
from varanda.condos.unit_import import COLUMNS as UNIT_COLUMNS
from varanda.condos.unit_import import parse_unit_text
from varanda.condos.units import list_units
from varanda.core.database import commit, insert_rows, lock_row, session
from varanda.core.errors import NotFoundError
from varanda.core.i18n import Text, format_money
from varanda.core.runtime import run_in_thread
from varanda.core.search import fold_text
from varanda.identity.callers import Member
from varanda.identity.models import Condo
from varanda.imports.grids import read_grids
from varanda.imports.previews import load_preview, store_preview
from varanda.imports.problems import ImportProblem, ProblemCode
from varanda.imports.tables import Table, TableRow, find_table
from varanda.imports.values import parse_cents, parse_date, parse_text

COLUMNS = {
    "block": UNIT_COLUMNS["block"],
    "number": UNIT_COLUMNS["number"],
    "due_date": ("vencimento", "data de vencimento", "venc", "vencto", "due date", "data", "date"),
    "amount": ("valor original", "valor", "amount", "valor devido", "debito", "saldo"),
    "description": ("descricao", "historico", "referencia", "description", "competencia"),
}
CHARGE_FIELDS = ("unit_id", "description", "amount_cents", "due_date")
MAX_DESCRIPTION_LENGTH = 120
DEFAULT_DESCRIPTION = Text("Earlier debt", "Débito anterior")
AUDIT_IMPORTED = Text(
    "Imported {amount} in earlier debts ({count} rows)",
    "Importou {amount} em débitos anteriores ({count} linhas)",
)


def normalize_label(label: str) -> str:
    return re.sub(r"[\s/-]+", "-", fold_text(label)).strip("-")


def build_import_keys(debts: Sequence[DebtRow]) -> list[tuple[UUID, str]]:
    """Key each row by its values and its occurrence, since identical rows are separate debts."""
    occurrences: Counter[tuple[UUID, str]] = Counter()
    keys = []
    for debt in debts:
        values = f"{debt.due_date}:{debt.amount_cents}"
        occurrences[debt.unit_id, values] += 1
        keys.append((debt.unit_id, f"{values}:{occurrences[debt.unit_id, values]}"))
    return keys


def list_imported_keys(condo_id: UUID) -> set[tuple[UUID, str | None]]:
    statement = select(Charge.unit_id, Charge.import_key).where(
        Charge.condo_id == condo_id, Charge.import_key.is_not(None)
    )
    return {(unit_id, key) for unit_id, key in session.execute(statement)}


def read_debt(
    table: Table, row: TableRow, units: dict[str, UnitDetail], default_description: str
) -> DebtRow | None:
    block, number = (
        table.parse_cell(row, key, parse_unit_text, is_required=False) or ""
        for key in ("block", "number")
    )
    unit = units.get(normalize_label(f"{block} {number}"))
    if unit is None:
        table.add_problem(ProblemCode.UNKNOWN_UNIT, row, "number")
    due_date = table.parse_cell(row, "due_date", parse_date)
    amount_cents = table.parse_cell(row, "amount", parse_cents)
    if amount_cents is not None and amount_cents <= 0:
        table.add_problem(ProblemCode.NOT_POSITIVE, row, "amount")
        return None
    if unit is None or due_date is None or amount_cents is None:
        return None
    description = parse_text(row.cells.get("description", "")).strip() or default_description
    return DebtRow(
        unit_id=unit.id,
        unit_label=unit.label,
        description=description[:MAX_DESCRIPTION_LENGTH],
        amount_cents=amount_cents,
        due_date=due_date,
    )


def read_debts(
    content: bytes, units: Sequence[UnitDetail], default_description: str
) -> DebtPreview:
    table = find_table(read_grids(content), COLUMNS, ["number", "due_date", "amount"])
    if table is None or not table.rows:
        problem = ImportProblem(
            code=ProblemCode.NO_ROWS if table else ProblemCode.MISSING_COLUMNS,
            message="The file has no rows under unit, due date and amount columns",
            value="Bloco, Unidade, Vencimento, Valor",
        )
        return DebtPreview(debts=[], errors=[problem])
    units_by_label = {normalize_label(unit.label): unit for unit in units}
    debts = [read_debt(table, row, units_by_label, default_description) for row in table.rows]
    return DebtPreview(
        debts=[] if table.problems else list(filter(None, debts)), errors=table.problems
    )


def preview_debts(manager: Member, content: bytes) -> DebtPreview:
    units, imported_keys = list_units(manager.condo_id), list_imported_keys(manager.condo_id)
    commit()  # Return the connection to the pool while the file is parsed.
    default_description = DEFAULT_DESCRIPTION.get(manager.language)
    preview = run_in_thread(lambda: read_debts(content, units, default_description))
    for debt, key in zip(preview.debts, build_import_keys(preview.debts), strict=True):
        debt.is_imported = key in imported_keys
    if preview.debts:
        preview.import_id = store_preview(manager.condo_id, DebtRow, preview.debts)
    return preview


def import_debts(manager: Member, import_id: UUID) -> int:
    """Insert the rows that were not imported before, and return their count. No one is notified."""
    debts = load_preview(manager.condo_id, DebtRow, import_id)
    lock_row(Condo, manager.condo_id)
    unit_ids = {unit.id for unit in list_units(manager.condo_id)}
    if unknown_ids := {debt.unit_id for debt in debts} - unit_ids:
        message = f"Unit {min(unknown_ids)} was deleted after the preview"
        raise NotFoundError(message, code="import_expired")
    imported_keys, today = list_imported_keys(manager.condo_id), manager.today
    rows = [
        {
            **{name: getattr(debt, name) for name in CHARGE_FIELDS},
            "condo_id": manager.condo_id,
            "kind": ChargeKind.OTHER,
            "status": ChargeStatus.OVERDUE if debt.due_date < today else ChargeStatus.OPEN,
            "import_key": key[1],
        }
        for debt, key in zip(debts, build_import_keys(debts), strict=True)
        if key not in imported_keys
    ]
    if rows:
        insert_rows(Charge, rows)
        amount = format_money(sum(row["amount_cents"] for row in rows))
        record_audit(
            manager, AuditArea.MONEY, AUDIT_IMPORTED.format(amount=amount, count=len(rows))
        )
    return len(rows)
