"""Share import previews between the importers"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.rename_table("expense_imports", "import_previews")
    op.execute(
        "ALTER TABLE import_previews RENAME CONSTRAINT pk_expense_imports TO pk_import_previews"
    )
    op.execute(
        "ALTER TABLE import_previews RENAME CONSTRAINT fk_expense_imports_condo_id TO fk_import_previews_condo_id"
    )
    op.alter_column("import_previews", "rows", type_=sa.Text())
    op.add_column(
        "import_previews",
        sa.Column("schema_name", sa.Text(), server_default="ImportedExpense", nullable=False),
    )
    op.alter_column("import_previews", "schema_name", server_default=None)
