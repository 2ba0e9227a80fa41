"""Creates or drops the database that DATABASE_URL names."""

import argparse
import os
import sys

# Every development command runs this module first, so it reports a missing installation.
try:
    import psycopg
    from psycopg import sql
    from psycopg.conninfo import conninfo_to_dict
except ModuleNotFoundError:
    sys.exit(
        f"The server's packages are missing from {sys.prefix}. Run `poetry -C server install`."
    )

CONNECT_TIMEOUT_SECONDS = 5


def execute_on_server(database_url: str, statement: sql.SQL) -> None:
    """Run `statement`, formatted with the database's name, in the maintenance database."""
    database_name = str(conninfo_to_dict(database_url).get("dbname", ""))
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        connection.execute(statement.format(sql.Identifier(database_name)))


def create_database_if_missing(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        execute_on_server(
            database_url, sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        )


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def main() -> None:
    actions = {"create": create_database_if_missing, "drop": drop_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=actions)
    try:
        actions[parser.parse_args().action](os.environ["DATABASE_URL"])
    except psycopg.Error as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {str(error).splitlines()[0]}")


if __name__ == "__main__":
    main()
