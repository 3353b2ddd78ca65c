"""Text matching that ignores letter case and accents."""

import re
import unicodedata
from typing import Any

from sqlalchemy import ColumnElement, func, or_, true

ACCENTED_LETTERS = "áàâãäéèêëíìîïóòôõöúùûüçñÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑ"
COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents and with single spaces."""
    decomposed = unicodedata.normalize("NFKD", text).lower()
    return " ".join(COMBINING_ACCENTS.sub("", decomposed).split())


def fold_column(column: Any) -> ColumnElement[str]:
    """SQL counterpart of `fold_text` for Portuguese letters; needs no PostgreSQL extension."""
    return func.lower(func.translate(column, ACCENTED_LETTERS, fold_text(ACCENTED_LETTERS)))


def match_search(search: str, *columns: Any) -> ColumnElement[bool]:
    """Build the condition that any of `columns` contains `search`. An empty search matches all."""
    folded = fold_text(search)
    if not folded:
        return true()
    return or_(*(fold_column(column).contains(folded, autoescape=True) for column in columns))
