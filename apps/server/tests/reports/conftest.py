from tests.support.books import books  # noqa: F401
