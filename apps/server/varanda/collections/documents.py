"""A unit's statement and its no-debt certificate."""

from uuid import UUID

from varanda.billing.late_fees import get_late_fee, get_rates
from varanda.billing.models import UNPAID_STATUSES, CancelReason, Charge, ChargeStatus
from varanda.billing.texts import get_charge_title
from varanda.collections.unit_accounts import can_certify, get_accessible_unit, list_unit_charges
from varanda.core.csv_export import build_csv, convert_to_reais
from varanda.core.database import commit, get_row
from varanda.core.errors import ConflictError
from varanda.core.i18n import Text, format_day, format_money
from varanda.core.pdf import MUTED_COLOR, PdfDocument
from varanda.core.runtime import run_in_thread
from varanda.identity.callers import Member
from varanda.identity.models import Condo

STATUS_NAMES: dict[ChargeStatus | CancelReason, Text] = {
    ChargeStatus.OPEN: Text("Open", "Em aberto"),
    ChargeStatus.PAID: Text("Paid", "Paga"),
    ChargeStatus.OVERDUE: Text("Overdue", "Em atraso"),
    CancelReason.WITHDRAWN: Text("Cancelled", "Cancelada"),
    CancelReason.SETTLED_OUTSIDE: Text("Settled", "Quitada"),
    CancelReason.RENEGOTIATED: Text("Renegotiated", "Renegociada"),
}
HEADER = (
    Text("Due date", "Vencimento"),
    Text("Description", "Descrição"),
    Text("Status", "Situação"),
    Text("Amount", "Valor"),
    Text("Fine and interest", "Multa e juros"),
)
STATEMENT_TITLE = Text("Statement of unit {unit}", "Extrato da unidade {unit}")
AS_OF = Text("As of {day}", "Posição em {day}")
TOTAL_UNPAID = Text("Total unpaid", "Total a pagar")
CERTIFICATE_TITLE = Text("No-debt certificate", "Declaração de quitação")
CERTIFICATE_BODY = Text(
    "{condo}, in {city}, {state}, certifies that unit {unit} has no overdue condo charges as of "
    "{day}. This does not cover amounts found to be owed later.",
    "O condomínio {condo}, em {city}/{state}, declara que a unidade {unit} não possui débitos "
    "condominiais vencidos até {day}, ressalvados valores que venham a ser apurados.",
)
UPCOMING_HEADING = Text("Charges not yet due", "Cobranças a vencer")
SIGNATURE = Text("Signature of the manager", "Assinatura do síndico")


def get_status_name(charge: Charge) -> Text:
    return STATUS_NAMES[charge.cancel_reason or charge.status]


def list_statement_lines(member: Member, unit_id: UUID) -> list[tuple[Charge, int]]:
    """Pair each charge with its fine and interest: those paid, or those owed today."""
    rates = get_rates(member.condo_id)
    return [
        (charge, charge.late_fee_cents or get_late_fee(charge, member.today, rates).total_cents)
        for charge in list_unit_charges(member, unit_id, unpaid_only=False)
    ]


def describe_charge(charge: Charge) -> list[Text]:
    return [
        format_day(charge.due_date),
        get_charge_title(charge),
        get_status_name(charge),
        format_money(charge.amount_cents),
    ]


def build_statement_csv(member: Member, unit_id: UUID) -> bytes:
    get_accessible_unit(member, unit_id)
    rows = [
        (
            charge.due_date,
            get_charge_title(charge),
            get_status_name(charge),
            convert_to_reais(charge.amount_cents),
            convert_to_reais(late_fee_cents),
        )
        for charge, late_fee_cents in list_statement_lines(member, unit_id)
    ]
    return build_csv([HEADER, *rows], member.language)


def build_statement_pdf(member: Member, unit_id: UUID) -> bytes:
    title = STATEMENT_TITLE.format(unit=get_accessible_unit(member, unit_id).label)
    lines = list_statement_lines(member, unit_id)
    as_of = AS_OF.format(day=format_day(member.today))
    rows = [[*describe_charge(charge), format_money(fee) if fee else ""] for charge, fee in lines]
    unpaid = [
        (charge.amount_cents, fee) for charge, fee in lines if charge.status in UNPAID_STATUSES
    ]
    totals = [format_money(sum(line[column] for line in unpaid)) for column in (0, 1)]
    commit()

    def render_pdf() -> bytes:
        pdf = PdfDocument(member.language, member.condo_name, title)
        pdf.add_text(as_of, color=MUTED_COLOR)
        pdf.ln(4)
        pdf.add_table(
            [HEADER, *rows, ["", TOTAL_UNPAID, "", *totals]],
            widths=(2, 5.5, 2, 2.2, 2.4),
            alignments="LLLRR",
            has_total_row=True,
        )
        return pdf.to_bytes()

    return run_in_thread(render_pdf)


def build_certificate(member: Member, unit_id: UUID) -> bytes:
    unit, condo = get_accessible_unit(member, unit_id), get_row(Condo, member.condo_id)
    if not can_certify(member, unit_id):
        message = f"Unit {unit_id} has overdue charges, or the caller is not its owner"
        raise ConflictError("certificate_unavailable", message)
    body = CERTIFICATE_BODY.format(
        condo=condo.name,
        city=condo.city,
        state=condo.state,
        unit=unit.label,
        day=format_day(member.today),
    )
    upcoming = list(map(describe_charge, list_unit_charges(member, unit_id, unpaid_only=True)))
    commit()

    def render_pdf() -> bytes:
        pdf = PdfDocument(member.language, condo.name, CERTIFICATE_TITLE)
        pdf.ln(6)
        pdf.add_text(body, size=13)
        if upcoming:
            pdf.add_heading(UPCOMING_HEADING)
            pdf.add_table([HEADER[:4], *upcoming], widths=(2, 6, 2, 2), alignments="LLLR")
        pdf.ln(28)
        pdf.add_text("_" * 44, color=MUTED_COLOR)
        pdf.add_text(SIGNATURE, color=MUTED_COLOR)
        return pdf.to_bytes()

    return run_in_thread(render_pdf)
