from tests.support.books import books
from tests.support.office import office

__all__ = ["books", "office"]
