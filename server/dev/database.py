"""Creates and drops the database that DATABASE_URL names: `python -m dev.database create|drop`."""

import argparse
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from dev.settings import DATABASE_URL

# The C locale does not treat Cyrillic as letters. macOS has no C.UTF-8.
UTF8_LOCALE = "C.UTF-8" if sys.platform == "linux" else "en_US.UTF-8"


def connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True)


def create_database(name: str) -> None:
    """Create database `name` unless it exists."""
    with connect_to_maintenance_database() as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LOCALE {}")
        connection.execute(statement.format(sql.Identifier(name), UTF8_LOCALE))


def drop_database(name: str) -> None:
    with connect_to_maintenance_database() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


def main() -> None:
    operations = {"create": create_database, "drop": drop_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("operation", choices=operations)
    operation = operations[parser.parse_args().operation]
    try:
        operation(str(conninfo_to_dict(DATABASE_URL)["dbname"]))
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Dvorik needs PostgreSQL and a role with CREATEDB at DATABASE_URL ({cause}).")


if __name__ == "__main__":
    main()
