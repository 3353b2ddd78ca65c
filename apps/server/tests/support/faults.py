import subprocess
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import psycopg
import requests

from dev.processes import wait_until

# Name -> query for the rows that break the rule.
INVARIANTS = {
    "a fee run's charges sum to its total": """
        SELECT FROM fee_runs r WHERE total_cents !=
          (SELECT coalesce(sum(amount_cents), 0) FROM charges WHERE fee_run_id = r.id)""",
    "a paid charge has its income, once": """
        SELECT FROM charges c WHERE kind != 'purchase' AND cancel_reason IS NULL
          AND CASE WHEN status = 'paid' THEN amount_cents + late_fee_cents ELSE 0 END !=
            (SELECT coalesce(sum(amount_cents), 0) FROM income_entries WHERE charge_id = c.id)""",
    "a succeeded purchase has one charge per commitment": """
        SELECT WHERE (SELECT count(*) FROM charges WHERE kind = 'purchase') !=
          (SELECT count(*) FROM commitments c JOIN group_purchases p ON p.id = c.purchase_id
           WHERE p.status = 'succeeded')""",
    "a thread's messages have no gap or repeat": """
        SELECT FROM threads t
        WHERE last_sequence != (SELECT count(*) FROM messages WHERE thread_id = t.id)""",
    "confirmed bookings fit the capacity": """
        SELECT FROM bookings b JOIN amenities a ON a.id = b.amenity_id
        WHERE status = 'confirmed' GROUP BY a.id, b.start HAVING count(*) > a.capacity""",
}


class Database:
    def __init__(self, url):
        self.url = url.replace("+psycopg", "")

    def query(self, statement, *parameters):
        with psycopg.connect(self.url, autocommit=True) as connection:
            cursor = connection.execute(statement, parameters or None)
            return cursor.fetchall() if cursor.description is not None else None

    def count(self, table_and_condition):
        return self.query(f"SELECT count(*) FROM {table_and_condition}")[0][0]

    def list_violations(self):
        return [name for name, query in INVARIANTS.items() if self.count(f"({query}) broken")]

    def count_open_transactions(self):
        """Count the transactions that have been idle for longer than a statement takes."""
        return self.count(
            "pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'"
            " AND state_change < now() - interval '1 second'"
        )

    @contextmanager
    def block_writes(self, table_name):
        """Stall writers of `table_name`. Yields a function that waits until one is stalled."""
        with psycopg.connect(self.url) as connection:
            connection.execute(f"LOCK TABLE {table_name} IN SHARE MODE")
            waiting = f"pg_locks WHERE NOT granted AND relation = '{table_name}'::regclass"
            yield lambda: wait_until(lambda: self.count(waiting))

    def copy_to(self, target_url):
        """Back up and restore with the commands of docs/deployment.md."""
        dump = subprocess.run(["pg_dump", "-Fc", self.url], capture_output=True, check=True).stdout
        restore = [
            "pg_restore",
            "--no-owner",
            "--clean",
            "--if-exists",
            "-d",
            Database(target_url).url,
        ]
        subprocess.run(restore, input=dump, check=True)


def send_request(server, client, method, path, body=None, headers=None, **options):
    """Return the response, or None if the connection broke."""
    headers = {"Authorization": f"Bearer {client.token}", **(headers or {})}
    try:
        return requests.request(
            method, server.url + path, json=body, headers=headers, timeout=60, **options
        )
    except requests.ConnectionError:
        return None


def start_in_background(function, *arguments, **options):
    executor = ThreadPoolExecutor(1)
    future = executor.submit(function, *arguments, **options)
    executor.shutdown(wait=False)
    return future
