"""Reads the transactions of an OFX bank statement, in its SGML (1.x) or XML (2.x) form."""

import re
import warnings
from decimal import Decimal

from bs4 import BeautifulSoup, Tag, XMLParsedAsHTMLWarning

from varanda.core.errors import InvalidInputError
from varanda.core.search import fold_text
from varanda.imports.grids import MAX_ROW_COUNT, Cell, check_row_count, clean_cell
from varanda.imports.tables import Table, TableRow

OFX_ROOT = re.compile(r"<OFX[\s>]", re.IGNORECASE)
BALANCE_MEMO = re.compile(r"(s ?a ?l ?d ?o|sdo)\b")
PLAIN_AMOUNT = re.compile(r"[+-]?\d{0,15}[.,]?\d{1,6}", re.ASCII)
# OFX 1.x leaves value tags unclosed, which only a lenient HTML parser accepts.
warnings.filterwarnings("ignore", category=XMLParsedAsHTMLWarning)


def is_ofx(text: str) -> bool:
    return OFX_ROOT.search(text) is not None


def read_value(transaction: Tag, name: str) -> str:
    """Return the text that directly follows the tag `name`, whether or not the tag is closed."""
    tag = transaction.find(name)
    value = tag.contents[0] if isinstance(tag, Tag) and tag.contents else ""
    return str(clean_cell(value)) if isinstance(value, str) else ""


def read_amount(text: str) -> Cell:
    """In OFX a lone point or comma is the decimal separator, so `-1.000` is one real."""
    return Decimal(text.replace(",", ".")) if PLAIN_AMOUNT.fullmatch(text) else text


def is_debit(amount: Cell, transaction_type: str) -> bool:
    """Some banks write debits without a sign."""
    return amount != 0 and (str(amount).startswith("-") or transaction_type.upper() == "DEBIT")


def read_debits(text: str) -> Table:
    """Return the debits as rows of `date`, `amount` and `description`, numbered by line."""
    if "</ofx>" not in text.lower():
        raise InvalidInputError("statement_truncated", "OFX file ends before </OFX>")
    check_row_count(text.lower().count("<stmttrn>"), MAX_ROW_COUNT)
    table = Table({"date": "DTPOSTED", "amount": "TRNAMT", "description": "MEMO"})
    for transaction in BeautifulSoup(text, "html.parser").find_all("stmttrn"):
        memo = read_value(transaction, "memo") or read_value(transaction, "name")
        amount = read_amount(read_value(transaction, "trnamt"))
        transaction_type = read_value(transaction, "trntype")
        if BALANCE_MEMO.match(fold_text(memo)) or not is_debit(amount, transaction_type):
            continue
        # The date is the bank's own calendar day, so its time and offset are ignored.
        day = re.sub(r"^(\d{4})(\d\d)(\d\d).*", r"\1-\2-\3", read_value(transaction, "dtposted"))
        cells = {"date": day, "amount": amount, "description": memo or transaction_type}
        table.rows.append(TableRow(transaction.sourceline or 0, cells))
    return table
