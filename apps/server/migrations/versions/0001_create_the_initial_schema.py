"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "idempotency_records",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("response_body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "name_key",
            sa.Text(),
            sa.Computed(
                "lower(translate(name, 'áàâãäéèêëíìîïóòôõöúùûüçñÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role_default",
            sa.Enum(
                "resident",
                "manager",
                "company",
                "provider",
                name="accountrole",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "language",
            sa.Enum("en", "pt", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tax_id", sa.Text(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_companies_owner_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "muted_topics",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "urgent_notices",
                "notices",
                "community",
                "charges",
                "spending",
                "purchases",
                "packages",
                "bookings",
                "requests",
                "quotes",
                "messages",
                "membership",
                name="topic",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_muted_topics_user_id")),
        sa.PrimaryKeyConstraint("user_id", "topic", name=op.f("pk_muted_topics")),
    )
    op.create_table(
        "providers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("serves_cities", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("city_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("rating_avg", sa.Numeric(precision=3, scale=2), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_providers_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_providers")),
        sa.UniqueConstraint("user_id", name=op.f("uq_providers_user_id")),
    )
    op.create_index(
        op.f("ix_providers_city_keys"),
        "providers",
        ["city_keys"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "stored_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("preview_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_stored_files_uploader_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_files")),
    )
    op.create_index(
        op.f("ix_stored_files_uploader_id"), "stored_files", ["uploader_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "company_staff",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_company_staff_company_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_company_staff_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company_staff")),
        sa.UniqueConstraint("user_id", name=op.f("uq_company_staff_user_id")),
    )
    op.create_index(
        op.f("ix_company_staff_company_id"), "company_staff", ["company_id"], unique=False
    )
    op.create_table(
        "condos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_condos_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_condos")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_condos_invite_code")),
    )
    op.create_index(op.f("ix_condos_company_id"), "condos", ["company_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_devices_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_devices_user_id")),
        sa.PrimaryKeyConstraint("push_token", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_session_id"), "devices", ["session_id"], unique=False)
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "staff_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_staff_invitations_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_invitations")),
        sa.UniqueConstraint(
            "email", "company_id", name=op.f("uq_staff_invitations_email_company_id")
        ),
    )
    op.create_index(
        op.f("ix_staff_invitations_company_id"), "staff_invitations", ["company_id"], unique=False
    )
    op.create_table(
        "amenities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "barbecue",
                "party_room",
                "pool",
                "gym",
                "court",
                "coworking",
                "laundry",
                "other",
                name="amenitykind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("open_from", sa.Time(), nullable=False),
        sa.Column("open_to", sa.Time(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("fee_cents", sa.BigInteger(), nullable=False),
        sa.Column("needs_approval", sa.Boolean(), nullable=False),
        sa.Column("advance_days_max", sa.Integer(), nullable=False),
        sa.Column("rules", sa.Text(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("capacity > 0", name=op.f("ck_amenities_positive_capacity")),
        sa.CheckConstraint(
            "slot_minutes BETWEEN 1 AND 1440", name=op.f("ck_amenities_slot_within_day")
        ),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_amenities_condo_id")),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["stored_files.id"], name=op.f("fk_amenities_photo_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_amenities")),
    )
    op.create_index(op.f("ix_amenities_condo_id"), "amenities", ["condo_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "area",
            sa.Enum("money", "members", "settings", name="auditarea", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_audit_entries_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("fk_audit_entries_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_condo_id_created_at_id"),
        "audit_entries",
        ["condo_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "billing_settings",
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("fine_rate", sa.Integer(), nullable=False),
        sa.Column("monthly_interest_rate", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "fine_rate BETWEEN 0 AND 200", name=op.f("ck_billing_settings_legal_fine")
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_billing_settings_condo_id")
        ),
        sa.PrimaryKeyConstraint("condo_id", name=op.f("pk_billing_settings")),
    )
    op.create_table(
        "budget_amounts",
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "staff",
                "water",
                "energy",
                "gas",
                "elevators",
                "maintenance",
                "cleaning",
                "security",
                "garden",
                "insurance",
                "administration",
                "taxes",
                "works",
                "other",
                name="expensecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_budget_amounts_condo_id")
        ),
        sa.PrimaryKeyConstraint("condo_id", "year", "category", name=op.f("pk_budget_amounts")),
    )
    op.create_table(
        "closed_months",
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_closed_months_condo_id")
        ),
        sa.PrimaryKeyConstraint("condo_id", "month", name=op.f("pk_closed_months")),
    )
    op.create_table(
        "comparison_consents",
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_comparison_consents_condo_id")
        ),
        sa.PrimaryKeyConstraint("condo_id", name=op.f("pk_comparison_consents")),
    )
    op.create_table(
        "contracts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("supplier", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "staff",
                "water",
                "energy",
                "gas",
                "elevators",
                "maintenance",
                "cleaning",
                "security",
                "garden",
                "insurance",
                "administration",
                "taxes",
                "works",
                "other",
                name="expensecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("monthly_cents", sa.BigInteger(), nullable=False),
        sa.Column("renews_on", sa.Date(), nullable=False),
        sa.Column("reminded_day_count", sa.Integer(), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_contracts_condo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contracts")),
    )
    op.create_index(
        op.f("ix_contracts_condo_id_renews_on_id"),
        "contracts",
        ["condo_id", "renews_on", "id"],
        unique=False,
    )
    op.create_table(
        "expense_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_expense_imports_condo_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expense_imports")),
    )
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "staff",
                "water",
                "energy",
                "gas",
                "elevators",
                "maintenance",
                "cleaning",
                "security",
                "garden",
                "insurance",
                "administration",
                "taxes",
                "works",
                "other",
                name="expensecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("description_key", sa.Text(), nullable=False),
        sa.Column("supplier", sa.Text(), server_default="", nullable=False),
        sa.Column("supplier_key", sa.Text(), server_default="", nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "fund",
            sa.Enum("ordinary", "reserve", name="fund", native_enum=False, length=40),
            server_default="ordinary",
            nullable=False,
        ),
        sa.Column("consumption", sa.Integer(), nullable=True),
        sa.Column(
            "receipt_file_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.Column("receipt_restriction", sa.Text(), nullable=True),
        sa.Column("next_due_on", sa.Date(), nullable=True),
        sa.Column("source_title", sa.Text(), nullable=True),
        sa.Column("source_path", sa.Text(), nullable=True),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_expenses_positive_amount")),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_expenses_condo_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_expenses_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expenses")),
    )
    op.create_index(
        op.f("ix_expenses_condo_id_category_date_id"),
        "expenses",
        ["condo_id", "category", "date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_condo_id_date_id"), "expenses", ["condo_id", "date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_expenses_condo_id_next_due_on"),
        "expenses",
        ["condo_id", "next_due_on"],
        unique=False,
        postgresql_where=sa.text("next_due_on IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_expenses_condo_id_supplier_key_date_id"),
        "expenses",
        ["condo_id", "supplier_key", "date", "id"],
        unique=False,
    )
    op.create_table(
        "fee_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("ordinary", "extra", name="feerunkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("reference_month", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("reserve_cents", sa.BigInteger(), nullable=False),
        sa.Column("charge_count", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_successor_reminded", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint(
            "reserve_cents BETWEEN 0 AND total_cents", name=op.f("ck_fee_runs_reserve_within_total")
        ),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_fee_runs_condo_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_fee_runs_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fee_runs")),
    )
    op.create_index(
        op.f("ix_fee_runs_condo_id_due_date_id"),
        "fee_runs",
        ["condo_id", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        "uq_fee_runs_ordinary_month",
        "fee_runs",
        ["condo_id", "reference_month"],
        unique=True,
        postgresql_where=sa.text("kind = 'ordinary' AND cancelled_at IS NULL"),
    )
    op.create_table(
        "group_purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("shop_price_cents", sa.BigInteger(), nullable=True),
        sa.Column("max_qty", sa.Integer(), nullable=True),
        sa.Column("max_qty_per_person", sa.Integer(), nullable=True),
        sa.Column("delivery_details", sa.Text(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_qty", sa.Integer(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("unit_label", sa.Text(), nullable=False),
        sa.Column("supplier", sa.Text(), nullable=False),
        sa.Column("unit_price_cents", sa.BigInteger(), nullable=False),
        sa.Column("min_qty", sa.Integer(), nullable=False),
        sa.Column("tiers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "succeeded",
                "failed",
                "delivered",
                "cancelled",
                name="campaignstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("cancel_note", sa.Text(), nullable=True),
        sa.Column("committed_qty", sa.Integer(), nullable=False),
        sa.Column("participant_count", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("announced_price_cents", sa.BigInteger(), nullable=True),
        sa.Column("is_last_day_announced", sa.Boolean(), nullable=False),
        sa.CheckConstraint("committed_qty <= max_qty", name=op.f("ck_group_purchases_within_cap")),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_group_purchases_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_group_purchases_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_group_purchases")),
    )
    op.create_index(
        op.f("ix_group_purchases_condo_id_deadline_id"),
        "group_purchases",
        ["condo_id", "deadline", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_group_purchases_deadline_condo_id"),
        "group_purchases",
        ["deadline", "condo_id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "joint_purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "staff",
                "water",
                "energy",
                "gas",
                "elevators",
                "maintenance",
                "cleaning",
                "security",
                "garden",
                "insurance",
                "administration",
                "taxes",
                "works",
                "other",
                name="expensecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("unit_label", sa.Text(), nullable=False),
        sa.Column("supplier", sa.Text(), nullable=False),
        sa.Column("unit_price_cents", sa.BigInteger(), nullable=False),
        sa.Column("min_qty", sa.Integer(), nullable=False),
        sa.Column("tiers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "succeeded",
                "failed",
                "delivered",
                "cancelled",
                name="campaignstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("cancel_note", sa.Text(), nullable=True),
        sa.Column("committed_qty", sa.Integer(), nullable=False),
        sa.Column("participant_count", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("announced_price_cents", sa.BigInteger(), nullable=True),
        sa.Column("is_last_day_announced", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_joint_purchases_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_joint_purchases_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_joint_purchases")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_joint_purchases_invite_code")),
    )
    op.create_index(
        op.f("ix_joint_purchases_deadline"),
        "joint_purchases",
        ["deadline"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "link_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_link_requests_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_link_requests_condo_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_link_requests")),
        sa.UniqueConstraint(
            "condo_id", "company_id", name=op.f("uq_link_requests_condo_id_company_id")
        ),
    )
    op.create_index(
        op.f("ix_link_requests_company_id"), "link_requests", ["company_id"], unique=False
    )
    op.create_table(
        "monthly_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("figures", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("published_by", sa.Uuid(), nullable=False),
        sa.Column("reopened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reopen_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_monthly_reports_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["published_by"], ["users.id"], name=op.f("fk_monthly_reports_published_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_monthly_reports")),
    )
    op.create_index(
        op.f("ix_monthly_reports_condo_id_month_id"),
        "monthly_reports",
        ["condo_id", "month", "id"],
        unique=False,
    )
    op.create_index(
        "uq_monthly_reports_current",
        "monthly_reports",
        ["condo_id", "month"],
        unique=True,
        postgresql_where=sa.text("reopened_at IS NULL"),
    )
    op.create_table(
        "monthly_totals",
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "staff",
                "water",
                "energy",
                "gas",
                "elevators",
                "maintenance",
                "cleaning",
                "security",
                "garden",
                "insurance",
                "administration",
                "taxes",
                "works",
                "other",
                name="expensecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("reserve_cents", sa.BigInteger(), nullable=False),
        sa.Column("receipted_cents", sa.BigInteger(), nullable=False),
        sa.Column("expense_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_monthly_totals_condo_id")
        ),
        sa.PrimaryKeyConstraint("condo_id", "month", "category", name=op.f("pk_monthly_totals")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "topic",
            sa.Enum(
                "urgent_notices",
                "notices",
                "community",
                "charges",
                "spending",
                "purchases",
                "packages",
                "bookings",
                "requests",
                "quotes",
                "messages",
                "membership",
                name="topic",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_notifications_condo_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_next_attempt_at"),
        "notifications",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "opening_balances",
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column(
            "fund",
            sa.Enum("ordinary", "reserve", name="fund", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_opening_balances_condo_id")
        ),
        sa.PrimaryKeyConstraint("condo_id", "fund", name=op.f("pk_opening_balances")),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), server_default="", nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("is_notice", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("pinned", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("urgent", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("poll_options", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column(
            "vote_counts", postgresql.ARRAY(sa.Integer()), server_default="{}", nullable=False
        ),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("read_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_posts_condo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(op.f("ix_posts_author_id"), "posts", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_posts_condo_id_created_at"),
        "posts",
        ["condo_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("urgent"),
    )
    op.create_index(
        op.f("ix_posts_condo_id_pinned_created_at_id"),
        "posts",
        ["condo_id", "pinned", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "provider_listings",
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "listed", "vetted", "hidden", name="listingstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_provider_listings_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_provider_listings_provider_id")
        ),
        sa.PrimaryKeyConstraint("condo_id", "provider_id", name=op.f("pk_provider_listings")),
    )
    op.create_table(
        "units",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("block", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column(
            "label",
            sa.Text(),
            sa.Computed(
                "CASE WHEN block = '' THEN number ELSE block || '-' || number END", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("fraction", sa.Numeric(precision=13, scale=12), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.CheckConstraint("fraction > 0", name=op.f("ck_units_positive_fraction")),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_units_condo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_units")),
        sa.UniqueConstraint(
            "condo_id",
            "block",
            "number",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_units_condo_id_block_number"),
        ),
    )
    op.create_index(
        op.f("ix_units_condo_id_position"), "units", ["condo_id", "position"], unique=False
    )
    op.create_table(
        "amenity_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("amenity_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint('start < "end"', name=op.f("ck_amenity_blocks_positive_duration")),
        sa.ForeignKeyConstraint(
            ["amenity_id"], ["amenities.id"], name=op.f("fk_amenity_blocks_amenity_id")
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_amenity_blocks_condo_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_amenity_blocks")),
    )
    op.create_index(
        op.f("ix_amenity_blocks_amenity_id_end"),
        "amenity_blocks",
        ["amenity_id", "end"],
        unique=False,
    )
    op.create_table(
        "charges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("fee_run_id", sa.Uuid(), nullable=True),
        sa.Column("payer_id", sa.Uuid(), nullable=True),
        sa.Column("is_owner_only", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "fee",
                "booking",
                "purchase",
                "other",
                name="chargekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("reference_month", sa.Date(), nullable=True),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("reserve_cents", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("refunded_cents", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "paid",
                "overdue",
                "cancelled",
                name="chargestatus",
                native_enum=False,
                length=40,
            ),
            server_default="open",
            nullable=False,
        ),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancel_reason",
            sa.Enum(
                "withdrawn",
                "settled_outside",
                "renegotiated",
                name="cancelreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("cancel_note", sa.Text(), nullable=True),
        sa.Column("proof_id", sa.Uuid(), nullable=True),
        sa.Column("late_fee_cents", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("waiver_note", sa.Text(), nullable=True),
        sa.Column("reminded_on", sa.Date(), nullable=True),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "status != 'paid' OR paid_at IS NOT NULL", name=op.f("ck_charges_paid_has_time")
        ),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_charges_positive_amount")),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_charges_condo_id")),
        sa.ForeignKeyConstraint(
            ["fee_run_id"], ["fee_runs.id"], name=op.f("fk_charges_fee_run_id")
        ),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"], name=op.f("fk_charges_payer_id")),
        sa.ForeignKeyConstraint(
            ["proof_id"], ["stored_files.id"], name=op.f("fk_charges_proof_id")
        ),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_charges_unit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_charges")),
        sa.UniqueConstraint("fee_run_id", "unit_id", name=op.f("uq_charges_fee_run_id_unit_id")),
    )
    op.create_index(
        op.f("ix_charges_condo_id_due_date_id"),
        "charges",
        ["condo_id", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_charges_condo_id_status"),
        "charges",
        ["condo_id", "status"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'overdue')"),
    )
    op.create_index(
        op.f("ix_charges_fee_run_id"),
        "charges",
        ["fee_run_id"],
        unique=False,
        postgresql_include=["status", "cancel_reason", "amount_cents"],
        postgresql_where=sa.text("status != 'paid'"),
    )
    op.create_index(
        op.f("ix_charges_payer_id"),
        "charges",
        ["payer_id"],
        unique=False,
        postgresql_where=sa.text("payer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_charges_unit_id_due_date_id"),
        "charges",
        ["unit_id", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_charges_unit_id_import_key"),
        "charges",
        ["unit_id", "import_key"],
        unique=True,
        postgresql_where=sa.text("import_key IS NOT NULL"),
    )
    op.create_table(
        "expense_questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expense_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("answer", sa.Text(), nullable=True),
        sa.Column("answered_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["answered_by"], ["users.id"], name=op.f("fk_expense_questions_answered_by")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_expense_questions_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_expense_questions_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["expense_id"], ["expenses.id"], name=op.f("fk_expense_questions_expense_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expense_questions")),
    )
    op.create_index(
        op.f("ix_expense_questions_condo_id"),
        "expense_questions",
        ["condo_id"],
        unique=False,
        postgresql_where=sa.text("answer IS NULL"),
    )
    op.create_index(
        op.f("ix_expense_questions_expense_id"), "expense_questions", ["expense_id"], unique=False
    )
    op.create_table(
        "expense_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expense_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("before", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("after", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column(
            "removed_file_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_expense_revisions_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["expense_id"], ["expenses.id"], name=op.f("fk_expense_revisions_expense_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expense_revisions")),
    )
    op.create_index(
        op.f("ix_expense_revisions_expense_id"), "expense_revisions", ["expense_id"], unique=False
    )
    op.create_table(
        "joint_participations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("joint_purchase_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), server_default="0", nullable=False),
        sa.Column("previous_price_cents", sa.BigInteger(), nullable=True),
        sa.Column("delivered_qty", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "delivered_qty BETWEEN 0 AND qty",
            name=op.f("ck_joint_participations_delivered_within_qty"),
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_joint_participations_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["joint_purchase_id"],
            ["joint_purchases.id"],
            name=op.f("fk_joint_participations_joint_purchase_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_joint_participations")),
        sa.UniqueConstraint(
            "joint_purchase_id",
            "condo_id",
            name=op.f("uq_joint_participations_joint_purchase_id_condo_id"),
        ),
    )
    op.create_index(
        op.f("ix_joint_participations_condo_id"), "joint_participations", ["condo_id"], unique=False
    )
    op.create_table(
        "maintenance_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "plumbing",
                "electrical",
                "elevator",
                "structure",
                "cleaning",
                "security",
                "garden",
                "other",
                name="requestcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "resolved",
                "closed",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("auto_close_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("supporter_count", sa.Integer(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'resolved') = (auto_close_at IS NOT NULL)",
            name=op.f("ck_maintenance_requests_auto_close"),
        ),
        sa.CheckConstraint(
            "(latitude IS NULL) = (longitude IS NULL)",
            name=op.f("ck_maintenance_requests_complete_pin"),
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_maintenance_requests_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_maintenance_requests_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_maintenance_requests_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["units.id"], name=op.f("fk_maintenance_requests_unit_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_requests")),
    )
    op.create_index(
        op.f("ix_maintenance_requests_author_id_created_at_id"),
        "maintenance_requests",
        ["author_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_requests_auto_close_at"),
        "maintenance_requests",
        ["auto_close_at"],
        unique=False,
        postgresql_where=sa.text("auto_close_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_maintenance_requests_condo_id_created_at_id"),
        "maintenance_requests",
        ["condo_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_requests_condo_id_status_created_at_id"),
        "maintenance_requests",
        ["condo_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "manager",
                "company_staff",
                "resident",
                "concierge",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "occupancy",
            sa.Enum("owner", "tenant", name="occupancy", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "removed",
                name="membershipstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_memberships_condo_id")),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_memberships_unit_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
    )
    op.create_index(
        op.f("ix_memberships_condo_id_status"), "memberships", ["condo_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_memberships_user_id_condo_id"),
        "memberships",
        ["user_id", "condo_id"],
        unique=False,
    )
    op.create_index(
        "uq_memberships_current_unit",
        "memberships",
        ["unit_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("status != 'removed'"),
    )
    op.create_table(
        "packages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("carrier", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("logged_by", sa.Uuid(), nullable=False),
        sa.Column("pickup_token", sa.Text(), nullable=False),
        sa.Column("is_reminded", sa.Boolean(), nullable=False),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_packages_condo_id")),
        sa.ForeignKeyConstraint(
            ["confirmed_by"], ["users.id"], name=op.f("fk_packages_confirmed_by")
        ),
        sa.ForeignKeyConstraint(["logged_by"], ["users.id"], name=op.f("fk_packages_logged_by")),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["stored_files.id"], name=op.f("fk_packages_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_packages_recipient_id")
        ),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_packages_unit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_packages")),
        sa.UniqueConstraint("pickup_token", name=op.f("uq_packages_pickup_token")),
    )
    op.create_index(
        op.f("ix_packages_condo_id_collected_at_id"),
        "packages",
        ["condo_id", "collected_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_packages_created_at"),
        "packages",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("collected_at IS NULL AND NOT is_reminded"),
    )
    op.create_index(
        op.f("ix_packages_unit_id_collected_at_id"),
        "packages",
        ["unit_id", "collected_at", "id"],
        unique=False,
    )
    op.create_table(
        "post_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_post_comments_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_post_comments_condo_id")
        ),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_post_comments_post_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post_comments")),
    )
    op.create_index(
        op.f("ix_post_comments_post_id_created_at_id"),
        "post_comments",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "post_reactions",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_liked", sa.Boolean(), nullable=False),
        sa.Column("vote_index", sa.Integer(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_post_reactions_post_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_post_reactions_user_id")),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_post_reactions")),
    )
    op.create_table(
        "post_reports",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "offensive",
                "spam",
                "privacy",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_post_reports_post_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_post_reports_user_id")),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_post_reports")),
    )
    op.create_table(
        "purchase_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_purchase_proposals_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_purchase_proposals_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["group_purchases.id"], name=op.f("fk_purchase_proposals_purchase_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_proposals")),
    )
    op.create_index(
        op.f("ix_purchase_proposals_condo_id_created_at_id"),
        "purchase_proposals",
        ["condo_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("purchase_id IS NULL"),
    )
    op.create_table(
        "purchase_questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("answer", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_purchase_questions_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_purchase_questions_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["group_purchases.id"], name=op.f("fk_purchase_questions_purchase_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_questions")),
    )
    op.create_index(
        op.f("ix_purchase_questions_purchase_id"),
        "purchase_questions",
        ["purchase_id"],
        unique=False,
    )
    op.create_table(
        "tenders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "staff",
                "water",
                "energy",
                "gas",
                "elevators",
                "maintenance",
                "cleaning",
                "security",
                "garden",
                "insurance",
                "administration",
                "taxes",
                "works",
                "other",
                name="expensecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("current_monthly_cents", sa.BigInteger(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "awarded", "cancelled", name="tenderstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("decision_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_tenders_condo_id")),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contracts.id"], name=op.f("fk_tenders_contract_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tenders")),
    )
    op.create_index(op.f("ix_tenders_condo_id_id"), "tenders", ["condo_id", "id"], unique=False)
    op.create_index(op.f("ix_tenders_contract_id"), "tenders", ["contract_id"], unique=False)
    op.create_table(
        "bids",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tender_id", sa.Uuid(), nullable=False),
        sa.Column("supplier", sa.Text(), nullable=False),
        sa.Column("monthly_cents", sa.BigInteger(), nullable=False),
        sa.Column("upfront_cents", sa.BigInteger(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("attachment_file_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_awarded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_bids_condo_id")),
        sa.ForeignKeyConstraint(["tender_id"], ["tenders.id"], name=op.f("fk_bids_tender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bids")),
    )
    op.create_index(op.f("ix_bids_tender_id"), "bids", ["tender_id"], unique=False)
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("amenity_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "confirmed",
                "rejected",
                "cancelled",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("fee_cents", sa.BigInteger(), nullable=False),
        sa.Column("charge_id", sa.Uuid(), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "resident",
                "manager",
                "blocked",
                "archived",
                "member_left",
                "full",
                "expired",
                name="bookingendreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("end_note", sa.Text(), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "fee_cents = 0 OR unit_id IS NOT NULL", name=op.f("ck_bookings_fee_has_unit")
        ),
        sa.CheckConstraint('start < "end"', name=op.f("ck_bookings_positive_duration")),
        sa.ForeignKeyConstraint(
            ["amenity_id"], ["amenities.id"], name=op.f("fk_bookings_amenity_id")
        ),
        sa.ForeignKeyConstraint(["charge_id"], ["charges.id"], name=op.f("fk_bookings_charge_id")),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_bookings_condo_id")),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_bookings_unit_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        op.f("ix_bookings_amenity_id_start"), "bookings", ["amenity_id", "start"], unique=False
    )
    op.create_index(
        "ix_bookings_awaiting_reminder",
        "bookings",
        ["start"],
        unique=False,
        postgresql_where=sa.text("status = 'confirmed' AND reminded_at IS NULL"),
    )
    op.create_index(
        op.f("ix_bookings_condo_id_start_id"), "bookings", ["condo_id", "start", "id"], unique=False
    )
    op.create_index(
        "ix_bookings_pending",
        "bookings",
        ["condo_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_bookings_user_id_start_id"), "bookings", ["user_id", "start", "id"], unique=False
    )
    op.create_table(
        "commitments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("charge_id", sa.Uuid(), nullable=True),
        sa.Column("delivered_qty", sa.Integer(), nullable=True),
        sa.Column("package_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "delivered_qty BETWEEN 0 AND qty", name=op.f("ck_commitments_delivered_within_qty")
        ),
        sa.CheckConstraint("qty > 0", name=op.f("ck_commitments_positive_qty")),
        sa.ForeignKeyConstraint(
            ["charge_id"], ["charges.id"], name=op.f("fk_commitments_charge_id")
        ),
        sa.ForeignKeyConstraint(
            ["package_id"], ["packages.id"], name=op.f("fk_commitments_package_id")
        ),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["group_purchases.id"], name=op.f("fk_commitments_purchase_id")
        ),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_commitments_unit_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_commitments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commitments")),
        sa.UniqueConstraint("charge_id", name=op.f("uq_commitments_charge_id")),
        sa.UniqueConstraint("package_id", name=op.f("uq_commitments_package_id")),
        sa.UniqueConstraint(
            "purchase_id", "user_id", name=op.f("uq_commitments_purchase_id_user_id")
        ),
    )
    op.create_index(op.f("ix_commitments_user_id"), "commitments", ["user_id"], unique=False)
    op.create_table(
        "income_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("charge_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "fund",
            sa.Enum("ordinary", "reserve", name="fund", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("received_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["charge_id"], ["charges.id"], name=op.f("fk_income_entries_charge_id")
        ),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_income_entries_condo_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_income_entries")),
    )
    op.create_index(
        op.f("ix_income_entries_charge_id"), "income_entries", ["charge_id"], unique=False
    )
    op.create_index(
        op.f("ix_income_entries_condo_id_received_on"),
        "income_entries",
        ["condo_id", "received_on"],
        unique=False,
    )
    op.create_table(
        "initiatives",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "staff",
                "water",
                "energy",
                "gas",
                "elevators",
                "maintenance",
                "cleaning",
                "security",
                "garden",
                "insurance",
                "administration",
                "taxes",
                "works",
                "other",
                name="expensecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("baseline_cents", sa.BigInteger(), nullable=False),
        sa.Column("first_month", sa.Date(), nullable=False),
        sa.Column("last_month", sa.Date(), nullable=True),
        sa.Column(
            "supplier_keys", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("expense_id", sa.Uuid(), nullable=True),
        sa.Column("building_count", sa.Integer(), nullable=True),
        sa.Column("tender_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_initiatives_condo_id")),
        sa.ForeignKeyConstraint(
            ["expense_id"], ["expenses.id"], name=op.f("fk_initiatives_expense_id")
        ),
        sa.ForeignKeyConstraint(
            ["tender_id"], ["tenders.id"], name=op.f("fk_initiatives_tender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_initiatives")),
        sa.UniqueConstraint("expense_id", name=op.f("uq_initiatives_expense_id")),
        sa.UniqueConstraint("tender_id", name=op.f("uq_initiatives_tender_id")),
    )
    op.create_index(op.f("ix_initiatives_condo_id"), "initiatives", ["condo_id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("charge_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("card", "pix", name="paymentmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("late_fee_cents", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                "returned",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("pix_payload", sa.Text(), nullable=True),
        sa.Column(
            "decline_reason",
            sa.Enum(
                "insufficient_funds",
                "expired_card",
                "invalid_card",
                "declined",
                name="declinereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["charge_id"], ["charges.id"], name=op.f("fk_payments_charge_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_charge_id"), "payments", ["charge_id"], unique=False)
    op.create_index(
        "uq_payments_succeeded_charge",
        "payments",
        ["charge_id"],
        unique=True,
        postgresql_where=sa.text("status = 'succeeded'"),
    )
    op.create_table(
        "proposal_interests",
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["proposal_id"],
            ["purchase_proposals.id"],
            name=op.f("fk_proposal_interests_proposal_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_proposal_interests_user_id")
        ),
        sa.PrimaryKeyConstraint("proposal_id", "user_id", name=op.f("pk_proposal_interests")),
    )
    op.create_table(
        "request_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "filing",
                "status",
                "comment",
                "assignment",
                name="requesteventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "resolved",
                "closed",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_request_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_request_events_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["maintenance_requests.id"], name=op.f("fk_request_events_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_events")),
    )
    op.create_index(
        op.f("ix_request_events_request_id_created_at_id"),
        "request_events",
        ["request_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "request_expenses",
        sa.Column("expense_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["expense_id"], ["expenses.id"], name=op.f("fk_request_expenses_expense_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["maintenance_requests.id"], name=op.f("fk_request_expenses_request_id")
        ),
        sa.PrimaryKeyConstraint("expense_id", name=op.f("pk_request_expenses")),
    )
    op.create_index(
        op.f("ix_request_expenses_request_id"), "request_expenses", ["request_id"], unique=False
    )
    op.create_table(
        "request_supporters",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["maintenance_requests.id"],
            name=op.f("fk_request_supporters_request_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_request_supporters_user_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "user_id", name=op.f("pk_request_supporters")),
    )
    op.create_table(
        "spending_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "contract_renewal",
                "duplicate_payment",
                "consumption_spike",
                "price_creep",
                "above_history",
                "over_budget",
                "missing_receipt",
                name="spendingalertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "staff",
                "water",
                "energy",
                "gas",
                "elevators",
                "maintenance",
                "cleaning",
                "security",
                "garden",
                "insurance",
                "administration",
                "taxes",
                "works",
                "other",
                name="expensecategory",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("observed", sa.BigInteger(), nullable=False),
        sa.Column("reference", sa.BigInteger(), nullable=False),
        sa.Column("cost_cents", sa.BigInteger(), nullable=False),
        sa.Column("history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expense_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column("tender_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "acted",
                "dismissed",
                name="spendingalertstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["condo_id"], ["condos.id"], name=op.f("fk_spending_alerts_condo_id")
        ),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contracts.id"], name=op.f("fk_spending_alerts_contract_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by"], ["users.id"], name=op.f("fk_spending_alerts_resolved_by")
        ),
        sa.ForeignKeyConstraint(
            ["tender_id"], ["tenders.id"], name=op.f("fk_spending_alerts_tender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spending_alerts")),
        sa.UniqueConstraint(
            "condo_id", "kind", "key", name=op.f("uq_spending_alerts_condo_id_kind_key")
        ),
    )
    op.create_table(
        "bid_votes",
        sa.Column("tender_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("bid_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["bid_id"], ["bids.id"], name=op.f("fk_bid_votes_bid_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["tender_id"], ["tenders.id"], name=op.f("fk_bid_votes_tender_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bid_votes_user_id")),
        sa.PrimaryKeyConstraint("tender_id", "user_id", name=op.f("pk_bid_votes")),
    )
    op.create_index(op.f("ix_bid_votes_bid_id"), "bid_votes", ["bid_id"], unique=False)
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "offered",
                "accepted",
                "declined",
                "completed",
                name="quotestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price_cents", sa.BigInteger(), nullable=True),
        sa.Column("is_monthly", sa.Boolean(), nullable=False),
        sa.Column("tender_id", sa.Uuid(), nullable=True),
        sa.Column("bid_id", sa.Uuid(), nullable=True),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("review", sa.Text(), nullable=True),
        sa.Column("rated_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "rating IS NULL OR status = 'completed'", name=op.f("ck_quotes_rated_when_completed")
        ),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_quotes_rating_range")),
        sa.ForeignKeyConstraint(
            ["bid_id"], ["bids.id"], name=op.f("fk_quotes_bid_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_quotes_condo_id")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_quotes_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_quotes_requester_id")
        ),
        sa.ForeignKeyConstraint(["tender_id"], ["tenders.id"], name=op.f("fk_quotes_tender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
        sa.UniqueConstraint("bid_id", name=op.f("uq_quotes_bid_id")),
        sa.UniqueConstraint("group_id", "provider_id", name=op.f("uq_quotes_group_id_provider_id")),
    )
    op.create_index(
        op.f("ix_quotes_provider_id_created_at_id"),
        "quotes",
        ["provider_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_quotes_provider_id_rated_at_id"),
        "quotes",
        ["provider_id", "rated_at", "id"],
        unique=False,
        postgresql_where=sa.text("rating > 0"),
    )
    op.create_index(
        op.f("ix_quotes_provider_id_status_condo_id"),
        "quotes",
        ["provider_id", "status", "condo_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_quotes_requester_id_created_at_id"),
        "quotes",
        ["requester_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_refunds_positive_amount")),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    op.create_index(
        op.f("ix_refunds_created_at"),
        "refunds",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_index(op.f("ix_refunds_payment_id"), "refunds", ["payment_id"], unique=False)
    op.create_table(
        "saving_ideas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("condo_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "staff",
                "water",
                "energy",
                "gas",
                "elevators",
                "maintenance",
                "cleaning",
                "security",
                "garden",
                "insurance",
                "administration",
                "taxes",
                "works",
                "other",
                name="expensecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "proposed", "adopted", "declined", name="ideastatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("decision_note", sa.Text(), nullable=True),
        sa.Column("initiative_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_saving_ideas_author_id")
        ),
        sa.ForeignKeyConstraint(["condo_id"], ["condos.id"], name=op.f("fk_saving_ideas_condo_id")),
        sa.ForeignKeyConstraint(
            ["initiative_id"], ["initiatives.id"], name=op.f("fk_saving_ideas_initiative_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saving_ideas")),
    )
    op.create_index(
        op.f("ix_saving_ideas_condo_id_id"), "saving_ideas", ["condo_id", "id"], unique=False
    )
    op.create_table(
        "idea_supports",
        sa.Column("idea_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["idea_id"], ["saving_ideas.id"], name=op.f("fk_idea_supports_idea_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_idea_supports_user_id")),
        sa.PrimaryKeyConstraint("idea_id", "user_id", name=op.f("pk_idea_supports")),
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("direct_key", sa.Text(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(direct_key IS NULL) != (quote_id IS NULL)", name=op.f("ck_threads_kind")
        ),
        sa.ForeignKeyConstraint(["quote_id"], ["quotes.id"], name=op.f("fk_threads_quote_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("direct_key", name=op.f("uq_threads_direct_key")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_threads_quote_id")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_id",
            "thread_id",
            "client_id",
            name=op.f("uq_messages_sender_id_thread_id_client_id"),
        ),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_table(
        "thread_members",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("peer_id", sa.Uuid(), nullable=False),
        sa.Column("active_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("is_blocking", sa.Boolean(), nullable=False),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["peer_id"], ["users.id"], name=op.f("fk_thread_members_peer_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_thread_members_thread_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_thread_members_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_thread_members")),
    )
    op.create_index(
        op.f("ix_thread_members_push_due_at"),
        "thread_members",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_thread_members_user_id"),
        "thread_members",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(
        op.f("ix_thread_members_user_id_active_at_thread_id"),
        "thread_members",
        ["user_id", "active_at", "thread_id"],
        unique=False,
    )
