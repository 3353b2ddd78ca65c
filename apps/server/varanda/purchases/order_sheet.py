"""The supplier's order sheet. It names units and quantities, never people or who has paid."""

from uuid import UUID

from sqlalchemy import func, select

from varanda.core.csv_export import CsvValue, build_csv, convert_to_reais
from varanda.core.database import get_row, session
from varanda.core.i18n import Text, format_day, format_money
from varanda.core.pdf import PdfDocument
from varanda.core.runtime import run_in_thread
from varanda.identity.callers import Member
from varanda.identity.models import Unit
from varanda.purchases.lifecycle import require_status
from varanda.purchases.models import CampaignStatus, Commitment, GroupPurchase
from varanda.purchases.order_queries import EFFECTIVE_QTY, IS_ORDER_ACTIVE, filter_orders

TITLE = Text("Order: {title}", "Pedido: {title}")
ISSUED = Text("Issued {day}", "Emitido em {day}")
SUPPLIER = Text("Supplier: {name}", "Fornecedor: {name}")
DELIVERY = Text("Delivery", "Entrega")
BY_UNIT = Text("Quantities by unit", "Quantidades por unidade")
PRODUCT = Text("Product", "Produto")
UNIT = Text("Unit", "Unidade")
TOTAL = Text("Total", "Total")
FIGURE_HEADERS = (Text("Quantity", "Quantidade"), Text("Unit price", "Preço unitário"), TOTAL)

SheetLine = tuple[Text | str, int]


def load_sheet(purchase_id: UUID) -> tuple[GroupPurchase, list[SheetLine]]:
    """Return the purchase and its (label, quantity) lines, of which the last is the total."""
    purchase = get_row(GroupPurchase, purchase_id)
    require_status(purchase, CampaignStatus.SUCCEEDED, CampaignStatus.DELIVERED)
    rows = session.execute(
        filter_orders(select(Unit.label, func.sum(EFFECTIVE_QTY)), purchase_id)
        .join(Unit, Unit.id == Commitment.unit_id)
        .where(IS_ORDER_ACTIVE)
        .group_by(Unit.id)
        .order_by(Unit.position)
    )
    lines: list[SheetLine] = [(label, qty) for label, qty in rows]
    return purchase, [*lines, (TOTAL, sum(qty for _, qty in lines))]


def build_order_csv(manager: Member, purchase_id: UUID) -> bytes:
    purchase, lines = load_sheet(purchase_id)
    price = convert_to_reais(purchase.price_cents)
    rows: list[tuple[CsvValue, ...]] = [(PRODUCT, UNIT, *FIGURE_HEADERS)]
    rows += [(purchase.title, label, qty, price, price * qty) for label, qty in lines]
    return build_csv(rows, manager.language)


def build_order_pdf(manager: Member, purchase_id: UUID) -> bytes:
    purchase, lines = load_sheet(purchase_id)
    issued = ISSUED.format(day=format_day(manager.today))
    price = purchase.price_cents
    rows = [
        (label, str(qty), format_money(price), format_money(price * qty)) for label, qty in lines
    ]

    def render_document() -> bytes:
        title = TITLE.format(title=purchase.title)
        document = PdfDocument(manager.language, manager.condo_name, title)
        if purchase.supplier:
            document.add_text(SUPPLIER.format(name=purchase.supplier))
        document.add_text(issued)
        if purchase.delivery_details:
            document.add_heading(DELIVERY)
            document.add_text(purchase.delivery_details)
        document.add_heading(BY_UNIT)
        document.add_table(
            [(UNIT, *FIGURE_HEADERS), *rows],
            widths=(3, 2, 2, 2),
            alignments="LRRR",
            has_total_row=True,
        )
        return document.to_bytes()

    return run_in_thread(render_document)
