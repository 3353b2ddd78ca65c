"""Guesses an expense's category from the words that Brazilian ledgers and banks use."""

import re

from varanda.core.search import fold_text
from varanda.spending.models import ExpenseCategory

# Matched at the start of a word, in order: "manutenção dos elevadores" is ELEVATORS.
KEYWORDS = {
    ExpenseCategory.ELEVATORS: r"elevador|elevator",
    ExpenseCategory.STAFF: r"pessoal|staff|salari|folha|inss|fgts|ferias|encargo|vale[ -]|payroll",
    ExpenseCategory.INSURANCE: r"seguros?\b|seguradora|insurance",
    ExpenseCategory.SECURITY: r"seguranca|security|vigilancia|portaria|monitoramento|cftv",
    ExpenseCategory.GARDEN: r"jardi|piscina|paisagis|garden|pool",
    ExpenseCategory.CLEANING: r"limpeza|cleaning|faxina|dedetiza",
    ExpenseCategory.WORKS: r"obras?\b|reforma|benfeitoria|building works",
    ExpenseCategory.MAINTENANCE: r"manutenc|maintenance|reparo|conserto|conservacao",
    ExpenseCategory.WATER: r"agua|esgoto|saneamento|sabesp|water",
    ExpenseCategory.ENERGY: r"energia|energy|luz\b|eletricidade|enel\b|cemig|cpfl",
    ExpenseCategory.GAS: r"gas\b|glp\b|comgas",
    ExpenseCategory.ADMINISTRATION: r"administra|honorario|sindico|contab",
    ExpenseCategory.TAXES: r"imposto|tributo|tarifa|iptu|darf|bancari|taxes",
    ExpenseCategory.OTHER: r"outr[oa]s$|other$",
}
PATTERNS = {category: re.compile(rf"\b({words})") for category, words in KEYWORDS.items()}


def guess_category(text: str) -> ExpenseCategory | None:
    folded = fold_text(text)
    return next((category for category, words in PATTERNS.items() if words.search(folded)), None)
