"""`python -m dev.drop_scratch NAME` drops the database of `python -m dev --scratch NAME`."""

import sys

from dev.database import drop_database, get_database_url

if __name__ == "__main__":
    drop_database(get_database_url(f"_{sys.argv[1]}"))
