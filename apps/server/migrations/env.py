from alembic import context
from sqlalchemy import NullPool, create_engine

from varanda.core.database import Base
from varanda.core.settings import DatabaseSettings
from varanda.features import load_features

load_features()
url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
