from varanda.billing.models import Fund
from varanda.core.i18n import Text
from varanda.spending.models import ExpenseCategory

CATEGORY_NAMES = {
    ExpenseCategory.STAFF: Text("Staff", "Pessoal"),
    ExpenseCategory.WATER: Text("Water", "Água"),
    ExpenseCategory.ENERGY: Text("Energy", "Energia"),
    ExpenseCategory.GAS: Text("Gas", "Gás"),
    ExpenseCategory.ELEVATORS: Text("Elevators", "Elevadores"),
    ExpenseCategory.MAINTENANCE: Text("Maintenance", "Manutenção"),
    ExpenseCategory.CLEANING: Text("Cleaning", "Limpeza"),
    ExpenseCategory.SECURITY: Text("Security", "Segurança"),
    ExpenseCategory.GARDEN: Text("Garden and pool", "Jardim e piscina"),
    ExpenseCategory.INSURANCE: Text("Insurance", "Seguro"),
    ExpenseCategory.ADMINISTRATION: Text("Administration", "Administração"),
    ExpenseCategory.TAXES: Text("Taxes and bank fees", "Impostos e tarifas"),
    ExpenseCategory.WORKS: Text("Building works", "Obras"),
    ExpenseCategory.OTHER: Text("Other", "Outros"),
}
FUND_NAMES = {
    Fund.ORDINARY: Text("Ordinary fund", "Conta ordinária"),
    Fund.RESERVE: Text("Reserve fund", "Fundo de reserva"),
}

DATE = Text("Date", "Data")
DESCRIPTION = Text("Description", "Descrição")
SUPPLIER = Text("Supplier", "Fornecedor")
CATEGORY = Text("Category", "Categoria")
FUND = Text("Fund", "Fundo")
AMOUNT = Text("Amount", "Valor")
RECEIPTS = Text("Receipts", "Comprovantes")

QUESTION_TITLE = Text("Question about {expense}", "Pergunta sobre {expense}")
ANSWER_TITLE = Text("Answer about {expense}", "Resposta sobre {expense}")

AUDIT_RECORDED = Text("Recorded {expense} ({amount})", "Lançou {expense} ({amount})")
AUDIT_EDITED = Text("Edited {expense}: {reason}", "Editou {expense}: {reason}")
AUDIT_VOIDED = Text(
    "Voided {expense} ({amount}): {reason}", "Anulou {expense} ({amount}): {reason}"
)
AUDIT_IMPORTED = Text(
    "Imported {count} expenses ({amount})", "Importou {count} despesas ({amount})"
)
AUDIT_BUDGET = Text(
    "Set the {year} budget to {amount}", "Definiu o orçamento de {year} em {amount}"
)
AUDIT_INCOME = Text("Recorded income {title} ({amount})", "Lançou a receita {title} ({amount})")
AUDIT_OPENING = Text(
    "Set the opening balances: {ordinary} ordinary, {reserve} reserve",
    "Definiu os saldos iniciais: {ordinary} na ordinária, {reserve} na reserva",
)
