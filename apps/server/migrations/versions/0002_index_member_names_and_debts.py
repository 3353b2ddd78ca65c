"""Index member names and debts"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

NAME_KEY_TRIGGERS = """
CREATE FUNCTION set_membership_name_key() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.name_key := coalesce((SELECT name_key FROM users WHERE id = NEW.user_id), '');
  RETURN NEW;
END $$;

CREATE TRIGGER set_name_key BEFORE INSERT ON memberships
FOR EACH ROW EXECUTE FUNCTION set_membership_name_key();

CREATE FUNCTION copy_user_name_key() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE memberships SET name_key = NEW.name_key WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_name_key AFTER UPDATE OF name ON users
FOR EACH ROW EXECUTE FUNCTION copy_user_name_key();
"""


def upgrade() -> None:
    op.add_column(
        "memberships", sa.Column("name_key", sa.Text(), server_default="", nullable=False)
    )
    role_rank = sa.Computed(
        "CASE role WHEN 'manager' THEN 0 WHEN 'company_staff' THEN 1 WHEN 'concierge' THEN 2 ELSE 3 END",
        persisted=True,
    )
    op.add_column("memberships", sa.Column("role_rank", sa.Integer(), role_rank, nullable=False))
    op.execute(
        "UPDATE memberships SET name_key = users.name_key FROM users WHERE users.id = user_id"
    )
    op.execute(NAME_KEY_TRIGGERS)
    op.create_index(
        op.f("ix_memberships_condo_id_name_key_id"), "memberships", ["condo_id", "name_key", "id"]
    )
    op.create_index(
        op.f("ix_memberships_condo_id_role_rank_name_key_id"),
        "memberships",
        ["condo_id", "role_rank", "name_key", "id"],
    )
    op.create_index(
        op.f("ix_charges_condo_id_unit_id"),
        "charges",
        ["condo_id", "unit_id"],
        postgresql_include=["amount_cents", "due_date", "reminded_on"],
        postgresql_where=sa.text("status = 'overdue' AND kind != 'purchase'"),
    )
