from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from dev.database import connect_to_server, drop_database, get_alembic_config
from varanda.core.database import Base, db

MEMBERSHIP_AT_0001 = """
INSERT INTO users (id, created_at, email, name, language)
VALUES (gen_random_uuid(), now(), 'erica@varanda.example', 'Érica', 'pt');
INSERT INTO condos (id, created_at, name, city, state, time_zone, invite_code, currency)
VALUES (gen_random_uuid(), now(), 'Ipê', 'Santos', 'SP', 'America/Sao_Paulo', 'VARANDA2', 'BRL');
INSERT INTO memberships (id, created_at, condo_id, user_id, role, status)
SELECT gen_random_uuid(), now(), condos.id, users.id, 'manager', 'active' FROM condos, users;
"""


def test_migrations_produce_the_schema_of_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_existing_memberships_get_their_users_sort_key(database_url):
    url = f"{database_url}_upgrade"
    server, quoted_name = connect_to_server(url)
    with server:
        server.exec_driver_sql(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    try:
        command.upgrade(get_alembic_config(url), "0001")
        with engine.connect() as connection:
            connection.exec_driver_sql(MEMBERSHIP_AT_0001)
            command.upgrade(get_alembic_config(url), "head")

            assert (
                connection.exec_driver_sql("SELECT name_key FROM memberships").scalar() == "erica"
            )
    finally:
        drop_database(url)
