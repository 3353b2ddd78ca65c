from uuid import UUID

from varanda.billing.charges import get_charge
from varanda.billing.models import Charge
from varanda.billing.texts import get_charge_title
from varanda.core.database import commit, get_row
from varanda.core.errors import NotFoundError
from varanda.core.i18n import Text, format_day, format_moment, format_money
from varanda.core.pdf import PdfDocument
from varanda.core.runtime import run_in_thread
from varanda.identity.callers import Member

TITLE = Text("Payment receipt", "Comprovante de pagamento")
METHOD_NAMES = {"card": Text("Card", "Cartão"), "pix": Text("Pix", "Pix")}


def build_receipt(member: Member, charge_id: UUID) -> bytes:
    charge = get_charge(member, charge_id)
    if charge.paid_at is None or charge.payment is None:
        raise NotFoundError(f"Charge {charge_id} has no payment")
    rows: list[tuple[Text, Text | str]] = [
        (Text("Charge", "Cobrança"), get_charge_title(get_row(Charge, charge_id))),
        (Text("Unit", "Unidade"), charge.unit_label),
        (Text("Due date", "Vencimento"), format_day(charge.due_date)),
        (Text("Paid at", "Pago em"), format_moment(charge.paid_at, member.time_zone)),
        (Text("Method", "Forma de pagamento"), METHOD_NAMES[charge.payment.method]),
        (Text("Transaction", "Transação"), charge.payment_ref or ""),
    ]
    if charge.late_fee_cents:
        rows.append(
            (Text("Fine and interest", "Multa e juros"), format_money(charge.late_fee_cents))
        )
    if charge.refunded_cents:
        rows.append(
            (Text("Refunded afterwards", "Estornado depois"), format_money(charge.refunded_cents))
        )
    rows.append((Text("Amount paid", "Valor pago"), format_money(charge.payment.amount_cents)))
    commit()

    def render_pdf() -> bytes:
        pdf = PdfDocument(member.language, member.condo_name, TITLE)
        pdf.add_table(rows, widths=(1, 2), alignments="LR", has_total_row=True)
        return pdf.to_bytes()

    return run_in_thread(render_pdf)
