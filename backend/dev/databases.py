"""Creates and drops development and test databases on the server that DATABASE_URL names."""

import sys

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from app.migrations import migrate_database


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def connect_maintenance_database(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot reach PostgreSQL: start it, or set DATABASE_URL in backend/.env ({reason})")


def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_maintenance_database(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


def recreate_database(database_url: str) -> None:
    """Replace the database with an empty one that has the current schema."""
    drop_database(database_url)
    create_database_if_absent(database_url)
    migrate_database(database_url)
