"""Writes table rows, and the files that they name, into a ZIP of CSV files."""

import csv
from collections.abc import Iterator, Mapping
from io import TextIOWrapper
from tempfile import TemporaryFile
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from sqlalchemy import ARRAY, Column, ColumnElement, DateTime, Table, Text, cast, func, select

from varanda.core.csv_export import escape_formula
from varanda.core.database import get_row, session
from varanda.core.pagination import fetch_batches
from varanda.files.models import PDF, StoredFile
from varanda.files.service import read_file

SECRET_COLUMNS = {"pickup_token", "checkout_url", "pix_payload", "invite_code"}
OMITTED_COLUMNS = {*SECRET_COLUMNS, "name_key", "role_rank"}
FILE_COLUMN_SUFFIXES = ("photo_id", "photo_ids", "file_id", "file_ids", "proof_id")


def format_column(column: Column[Any]) -> ColumnElement[str]:
    """Build the text of a cell in SQL: JSON for lists, and ISO 8601 for timestamps."""
    if isinstance(column.type, DateTime):
        return func.btrim(cast(func.to_json(column), Text), '"')
    return cast(func.to_json(column) if isinstance(column.type, ARRAY) else column, Text)


def write_table(output: IO[str], table: Table, condition: ColumnElement[bool]) -> None:
    columns = [column for column in table.c if column.name not in OMITTED_COLUMNS]
    text_indexes = [index for index, column in enumerate(columns) if isinstance(column.type, Text)]
    writer = csv.writer(output)
    writer.writerow(column.name for column in columns)
    statement = select(*map(format_column, columns)).where(condition)
    for rows in fetch_batches(statement, list(table.primary_key)):
        for row in rows:
            cells = list(row[: len(columns)])
            for index in text_indexes:
                cells[index] = escape_formula(cells[index] or "")
            writer.writerow(cells)


def list_file_ids(table: Table, condition: ColumnElement[bool]) -> Iterator[UUID]:
    for column in table.c:
        if column.name.endswith(FILE_COLUMN_SUFFIXES):
            file_id = func.unnest(column) if isinstance(column.type, ARRAY) else column
            yield from filter(None, session.scalars(select(file_id).where(condition).distinct()))


def build_archive(conditions: Mapping[Table, ColumnElement[bool]]) -> IO[bytes]:
    """Return a temporary file that holds the matching rows of each table."""
    archive_file = TemporaryFile()  # noqa: SIM115 - the response closes it.
    file_ids: set[UUID] = set()
    with ZipFile(archive_file, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for table, condition in conditions.items():
            entry = archive.open(f"{table.name}.csv", "w")
            with TextIOWrapper(entry, "utf-8-sig", newline="") as output:
                write_table(output, table, condition)
            file_ids.update(list_file_ids(table, condition))
        for file_id in sorted(file_ids):
            stored = get_row(StoredFile, file_id)
            extension = "pdf" if stored.content_type == PDF else "jpg"
            archive.writestr(f"files/{file_id}.{extension}", read_file(stored), ZIP_STORED)
    archive_file.seek(0)
    return archive_file
