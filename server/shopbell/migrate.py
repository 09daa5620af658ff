from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, text

from shopbell.database import build_sqlalchemy_url


def upgrade_database(database_url: str, revision: str = "head") -> None:
    config = Config()
    config.set_main_option("script_location", "shopbell:migrations")
    engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)
    with engine.begin() as connection:
        # The lock serializes machines that migrate at the same time.
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('shopbell_migrate'))"))
        config.attributes["connection"] = connection
        command.upgrade(config, revision)
