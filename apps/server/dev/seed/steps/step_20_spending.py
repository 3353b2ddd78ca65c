"""Two years of expenses, with the changes that the savings step explains and measures."""

from dataclasses import replace
from datetime import date
from typing import Any

from sqlalchemy import select

from dev.seed.expenses import BILLS, Bill, build_expense, generate_amount, insert_expenses
from dev.seed.receipts import draw_receipt
from dev.seed.world import World
from varanda.billing.models import Fund
from varanda.core.database import session
from varanda.core.months import add_months
from varanda.spending import budgets, funds, questions
from varanda.spending.models import Expense, ExpenseQuestion
from varanda.spending.models import ExpenseCategory as Category
from varanda.spending.schemas import ExpenseEdit
from varanda.spending.service import edit_expense
from varanda.spending.summary_schemas import (
    BudgetEntry,
    BudgetInput,
    OpeningBalances,
    OtherIncomeInput,
)

LED_AGE, MONITORING_AGE = 10, 7
# Months ago -> a one-off expense.
ONE_OFFS = {
    1: Bill(11, Category.OTHER, "Decoração do hall", "Floricultura Primavera", 640),
    2: Bill(19, Category.WORKS, "Impermeabilização da laje", "Construtora Pilar", 7_800),
    3: Bill(17, Category.CLEANING, "Limpeza das caixas-d'água", "Higieniza Predial", 2_900),
    5: Bill(13, Category.MAINTENANCE, "Recarga dos extintores", "Extintores Paulista", 3_150),
    11: Bill(21, Category.WORKS, "Lâmpadas LED da garagem", "Casa Tupi", 6_400),
    16: Bill(19, Category.WORKS, "Pintura da garagem", "Construtora Pilar", 18_500),
}


def adjust_bill(bill: Bill, age: int) -> Bill:
    """Return `bill` as the main building paid it `age` months ago."""
    if bill.category == Category.ELEVATORS:
        return replace(bill, reais=3_240)
    if bill.category == Category.ENERGY and age > LED_AGE:
        return replace(bill, reais=8_600)
    if bill.category == Category.SECURITY and age > MONITORING_AGE:
        return replace(bill, supplier="Guardião Sistemas", reais=2_870)
    if bill.category == Category.WATER and age == 1:
        return replace(bill, reais=16_400, variation=0.01)
    if bill.description == "Jardinagem":
        return replace(bill, reais=bill.reais + 70 * max(0, 5 - max(age, 1)))
    return bill


def build_rows(world: World) -> list[dict[str, Any]]:
    rows = []
    for age, month in enumerate(reversed(world.months)):
        bills = [adjust_bill(bill, age) for bill in BILLS]
        for bill in [*bills, ONE_OFFS[age]] if age in ONE_OFFS else bills:
            row = build_expense(world, world.manager, bill, month, generate_amount(world, bill))
            if bill.category == Category.WORKS:
                row["fund"] = Fund.RESERVE
            if bill.description == "Salários":
                row["receipt_restriction"] = "Os holerites contêm dados pessoais"
            # Two contracts are left as drafts for the manager to confirm.
            if bill.day in (7, 9) and age <= 1:
                row["next_due_on"] = add_months(row["date"], 1) if age else None
                if age == 0:
                    continue
            if row["date"] <= world.today:
                rows.append(row)
    return rows


def attach_receipts(world: World, rows: list[dict[str, Any]]) -> None:
    for row in rows:
        if row["category"] in (Category.OTHER, Category.TAXES):
            continue
        image = draw_receipt(row["supplier"], row["description"], row["date"], row["amount_cents"])
        row["receipt_file_ids"] = [world.store_image(world.manager.user_id, image, "recibo.jpg")]


def seed_budgets(world: World) -> None:
    annual_cents = dict.fromkeys(Category, 0) | {Category.WORKS: 2_400_000}
    for bill in BILLS:
        annual_cents[bill.category] += adjust_bill(bill, 2).reais * 12 * 104
    annual_cents[Category.MAINTENANCE] += 400_000
    entries = [
        BudgetEntry(category=category, amount_cents=round(cents, -4))
        for category, cents in annual_cents.items()
    ]
    for year in sorted({month.year for month in world.months[-13:]}):
        with world.override_clock(world.get_moment(date(year - 1, 12, 15))):
            budgets.save_budget(world.manager, BudgetInput(year=year, entries=entries))


def seed_funds(world: World) -> None:
    with world.override_clock(world.get_moment(world.months[0])):
        balances = OpeningBalances(ordinary_cents=4_200_000, reserve_cents=8_650_000)
        funds.set_opening_balances(world.manager, balances)
    for month in world.months[-6:]:
        income = OtherIncomeInput(
            description="Aluguel da antena", amount_cents=180_000, received_on=month
        )
        with world.override_clock(min(world.get_moment(month), world.now)):
            funds.record_other_income(world.manager, income)


def find_expense(world: World, category: Category) -> Expense:
    """Return the first expense of `category` in the last complete month."""
    statement = select(Expense).filter_by(condo_id=world.condo.id, category=category)
    statement = statement.where(Expense.date >= world.months[-2]).order_by(Expense.date)
    return session.scalars(statement.limit(1)).one()


def seed_discussion(world: World) -> None:
    water = find_expense(world, Category.WATER)
    with world.override_clock(world.get_moment(water.date.replace(day=12))):
        edit = ExpenseEdit.model_validate(
            {**vars(water), "reason": "Incluído o consumo que consta na conta"}
        )
        water.consumption = None
        edit_expense(world.manager, water.id, edit)
        questions.ask_question(
            world.neighbors[0], water.id, "Por que a água subiu tanto neste mês?"
        )
        question_id = session.scalars(select(ExpenseQuestion.id)).one()
        answer = "O consumo subiu, não a tarifa. Chamei uma empresa para procurar vazamentos."
        questions.answer_question(world.manager, question_id, answer)
    with world.override_clock(world.get_past(hours=20)):
        garden_id = find_expense(world, Category.GARDEN).id
        questions.ask_question(world.neighbors[1], garden_id, "Os produtos estão incluídos?")


def seed(world: World) -> None:
    rows = build_rows(world)
    attach_receipts(world, rows)
    insert_expenses(world, world.condo.id, rows)
    seed_budgets(world)
    seed_funds(world)
    seed_discussion(world)
