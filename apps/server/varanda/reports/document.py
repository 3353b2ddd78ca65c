"""Renders a monthly report as a PDF."""

from collections.abc import Sequence
from datetime import date

from babel.dates import format_date

from varanda.core.database import commit
from varanda.core.i18n import Text, format_day, format_moment, format_money, format_month
from varanda.core.pdf import MUTED_COLOR, ChartBar, PdfDocument
from varanda.core.runtime import run_in_thread
from varanda.identity.callers import Member
from varanda.reports.schemas import MonthlyReportDetail
from varanda.reports.service import get_report
from varanda.spending import texts
from varanda.spending.listing import list_counted_expenses
from varanda.spending.schemas import ExpenseFilter, ExpenseLine
from varanda.spending.summary_schemas import SpendingSummary

Row = Sequence[Text | str]

TITLE = Text("Monthly report: {month}", "Prestação de contas: {month}")
PUBLISHED = Text("Published by {name} on {moment}", "Publicada por {name} em {moment}")
DRAFT = Text("Preview. This month is not closed.", "Prévia. Este mês ainda não foi fechado.")
RECEIPT_SHARE = Text(
    "{percent}% of the amount spent has a receipt.", "{percent}% do valor gasto tem comprovante."
)
INCOME, EXPENSES = Text("Income", "Receitas"), Text("Expenses", "Despesas")
BUDGET, TOTAL = Text("Budget", "Orçado"), Text("Total", "Total")


def add_summary(pdf: PdfDocument, report: MonthlyReportDetail) -> None:
    income, spent = sum(fund.income_cents for fund in report.funds), report.spending.total_cents
    pdf.add_figures(
        [
            (INCOME, format_money(income)),
            (EXPENSES, format_money(spent)),
            (Text("Balance of the month", "Resultado do mês"), format_money(income - spent)),
            (Text("Overdue total", "Inadimplência"), format_money(report.overdue_cents)),
        ]
    )
    pdf.add_heading(Text("Expenses by month", "Despesas por mês"))
    pdf.add_bar_chart(
        [
            ChartBar(
                format_date(bar.month, "MMM y", pdf.language),
                bar.total_cents,
                format_money(bar.total_cents),
            )
            for bar in report.spending.bars
        ]
    )


def add_funds(pdf: PdfDocument, report: MonthlyReportDetail) -> None:
    amounts = [
        (fund.opening_cents, fund.income_cents, fund.expense_cents, fund.closing_cents)
        for fund in report.funds
    ]
    opening, closing = Text("Opening", "Saldo anterior"), Text("Closing", "Saldo final")
    rows: list[Row] = [(texts.FUND, opening, INCOME, EXPENSES, closing)]
    for fund, cents in zip(report.funds, amounts, strict=True):
        rows.append((texts.FUND_NAMES[fund.fund], *map(format_money, cents)))
    rows.append((TOTAL, *(format_money(sum(column)) for column in zip(*amounts, strict=True))))
    pdf.add_heading(Text("Funds", "Saldos"))
    pdf.add_table(rows, widths=(5, 4, 4, 4, 4), alignments="LRRRR", has_total_row=True)


def build_budget_row(name: Text, budget_cents: int, spent_cents: int) -> Row:
    if budget_cents == 0:
        return name, "–", format_money(spent_cents), "–"
    return name, *map(format_money, (budget_cents, spent_cents, spent_cents - budget_cents))


def add_budget(pdf: PdfDocument, spending: SpendingSummary) -> None:
    header = (texts.CATEGORY, BUDGET, Text("Actual", "Realizado"), Text("Difference", "Diferença"))
    rows = [
        build_budget_row(texts.CATEGORY_NAMES[line.category], line.budget_cents, line.amount_cents)
        for line in spending.categories
        if line.budget_cents or line.amount_cents
    ]
    total = build_budget_row(TOTAL, spending.budget_cents, spending.total_cents)
    pdf.add_heading(Text("Budget against actual", "Orçado e realizado"))
    pdf.add_table(
        [header, *rows, total], widths=(3, 2, 2, 2), alignments="LRRR", has_total_row=True
    )


def add_expenses(pdf: PdfDocument, spending: SpendingSummary, expenses: list[ExpenseLine]) -> None:
    header = (texts.DATE, texts.DESCRIPTION, texts.SUPPLIER, texts.CATEGORY, texts.AMOUNT)
    rows: list[Row] = [
        (
            format_day(expense.date),
            expense.description,
            expense.supplier,
            texts.CATEGORY_NAMES[expense.category],
            format_money(expense.amount_cents),
        )
        for expense in expenses
    ]
    total = (TOTAL, "", "", "", format_money(spending.total_cents))
    pdf.add_heading(EXPENSES)
    if spending.total_cents:
        percent = 100 * spending.receipted_cents // spending.total_cents
        pdf.add_text(RECEIPT_SHARE.format(percent=percent), size=9.5, color=MUTED_COLOR)
        pdf.ln(2)
    widths = (13, 29, 25, 19, 16)
    pdf.add_table([header, *rows, total], widths=widths, alignments="LLLLR", has_total_row=True)


def build_report_pdf(member: Member, month: date) -> bytes:
    report = get_report(member, month)
    expenses = list_counted_expenses(
        member.condo_id, ExpenseFilter(from_month=month, to_month=month)
    )
    commit()
    status, note = DRAFT, ""
    if report.publication:
        moment = format_moment(report.publication.created_at, member.time_zone)
        status = PUBLISHED.format(name=report.publication.publisher.name, moment=moment)
        note = report.publication.note

    def render_pdf() -> bytes:
        pdf = PdfDocument(
            member.language, member.condo_name, TITLE.format(month=format_month(month))
        )
        pdf.add_text(status, color=MUTED_COLOR)
        if note:
            pdf.add_text(note)
        add_summary(pdf, report)
        add_funds(pdf, report)
        add_budget(pdf, report.spending)
        add_expenses(pdf, report.spending, expenses)
        return pdf.to_bytes()

    return run_in_thread(render_pdf)
