from varanda.billing.models import Charge
from varanda.core.i18n import Text, format_month

FEE_TITLE = Text("Condo fee for {month}", "Taxa condominial de {month}")
DUE_BODY = Text("Unit {unit}: {amount}, due {day}.", "Unidade {unit}: {amount}, vence em {day}.")
PAID_TITLE = Text("Payment confirmed", "Pagamento confirmado")
RETURNED_TITLE = Text("Payment refunded", "Pagamento estornado")
OVERDUE_TITLE = Text("Charge overdue", "Cobrança em atraso")
CANCELLED_TITLE = Text("Charge cancelled", "Cobrança cancelada")
SETTLED_TITLE = Text("Payment recorded", "Pagamento registrado")
AMOUNT_BODY = Text("{title}: {amount}.", "{title}: {amount}.")

AUDIT_RUN_ISSUED = Text(
    "Issued {title}: {amount} across {count} units", "Emitiu {title}: {amount} em {count} unidades"
)
AUDIT_RUN_CANCELLED = Text("Cancelled {title}: {note}", "Cancelou {title}: {note}")
AUDIT_CHARGE_CANCELLED = Text(
    "Cancelled {title} of unit {unit} ({amount}): {note}",
    "Cancelou {title} da unidade {unit} ({amount}): {note}",
)
AUDIT_LATE_FEE_WAIVED = Text(
    "Waived the fine and interest on {title} of unit {unit} ({amount}): {note}",
    "Dispensou multa e juros de {title} da unidade {unit} ({amount}): {note}",
)
AUDIT_RATES_CHANGED = Text(
    "Set the late fine to {fine} and interest to {interest} a month",
    "Definiu multa de {fine} e juros de {interest} ao mês",
)
AUDIT_CHARGE_SETTLED = Text(
    "Recorded {title} of unit {unit} ({amount}) as settled outside the app",
    "Registrou {title} da unidade {unit} ({amount}) como quitada fora do app",
)


def get_charge_title(charge: Charge) -> Text:
    if charge.description or charge.reference_month is None:
        return Text.verbatim(charge.description)
    return FEE_TITLE.format(month=format_month(charge.reference_month))
