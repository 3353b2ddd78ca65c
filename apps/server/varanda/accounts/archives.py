"""Writes table rows, and the files that they name, into a ZIP of CSV files."""

import json
from collections.abc import Iterator, Mapping, Sequence
from datetime import date, datetime
from decimal import Decimal
from functools import partial
from tempfile import TemporaryFile
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from sqlalchemy import ColumnElement, Table, select, tuple_

from varanda.core.csv_export import CsvValue, build_csv
from varanda.core.database import commit, get_row, session
from varanda.core.i18n import Language
from varanda.core.runtime import run_in_thread
from varanda.files.models import PDF, StoredFile
from varanda.files.service import read_file

BATCH_SIZE = 2000
OMITTED_COLUMNS = {"pickup_token", "checkout_url", "pix_payload", "invite_code", "name_key"}
FILE_COLUMN_SUFFIXES = ("photo_id", "photo_ids", "file_id", "file_ids", "proof_id")
BYTE_ORDER_MARK = "\ufeff".encode()


def convert_value(value: Any) -> CsvValue:
    if isinstance(value, list | dict | bool):
        return json.dumps(value, default=str, ensure_ascii=False)
    if isinstance(value, datetime):
        return value.isoformat()
    if isinstance(value, float):
        return Decimal(str(value))
    return value if value is None or isinstance(value, int | Decimal | date) else str(value)


def read_batches(table: Table, condition: ColumnElement[bool]) -> Iterator[Sequence[Any]]:
    columns = [column for column in table.c if column.name not in OMITTED_COLUMNS]
    first_batch = select(*columns).where(condition).order_by(*table.primary_key).limit(BATCH_SIZE)
    statement = first_batch
    while rows := session.execute(statement).mappings().all():
        commit()
        yield rows
        last_key = tuple(rows[-1][column.name] for column in table.primary_key)
        statement = first_batch.where(tuple_(*table.primary_key) > last_key)


def write_rows(output: IO[bytes], rows: Sequence[Mapping[str, Any]]) -> None:
    values = ([convert_value(value) for value in row.values()] for row in rows)
    output.write(build_csv(values, Language.EN).removeprefix(BYTE_ORDER_MARK))


def list_file_ids(rows: Sequence[Mapping[str, Any]]) -> Iterator[UUID]:
    for name in (name for name in rows[0] if name.endswith(FILE_COLUMN_SUFFIXES)):
        for row in rows:
            yield from filter(None, row[name] if isinstance(row[name], list) else [row[name]])


def build_archive(conditions: Mapping[Table, ColumnElement[bool]]) -> IO[bytes]:
    """Return a temporary file that holds the matching rows of each table."""
    archive_file = TemporaryFile()  # noqa: SIM115 - the response closes it.
    file_ids: set[UUID] = set()
    with ZipFile(archive_file, "w", ZIP_DEFLATED) as archive:
        for table, condition in conditions.items():
            with archive.open(f"{table.name}.csv", "w") as output:
                header = [column.name for column in table.c if column.name not in OMITTED_COLUMNS]
                output.write(build_csv([header], Language.EN))
                for rows in read_batches(table, condition):
                    run_in_thread(partial(write_rows, output, rows))
                    file_ids.update(list_file_ids(rows))
        for file_id in sorted(file_ids):
            stored = get_row(StoredFile, file_id)
            extension = "pdf" if stored.content_type == PDF else "jpg"
            archive.writestr(f"files/{file_id}.{extension}", read_file(stored), ZIP_STORED)
    archive_file.seek(0)
    return archive_file
