"""Prepares the PostgreSQL database of the development server or the browser tests."""

import sys

import psycopg
from django.core.management import call_command
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 3


def create_database(*, drop_existing: bool) -> None:
    database_name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(database_name)
    parameters = connection.get_connection_params()
    parameters.update(dbname="postgres", connect_timeout=CONNECT_TIMEOUT_SECONDS)
    # Django's connection pool would hide PostgreSQL's reason behind its own timeout.
    with psycopg.connect(**parameters, autocommit=True) as server:
        if drop_existing:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        matches = server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if matches.rowcount == 0:
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def format_database_address() -> str:
    """Returns the database's URL without its credentials."""
    database = connection.settings_dict
    port_suffix = f":{database['PORT']}" if database["PORT"] else ""
    return f"postgres://{database['HOST']}{port_suffix}/{database['NAME']}"


def prepare_database(*, drop_existing: bool = False) -> None:
    """Creates and migrates the database and loads the voice packs, or exits with the reason."""
    try:
        create_database(drop_existing=drop_existing)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {format_database_address()}\n"
            f"Reason: {reason}\n"
            "Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env."
        )
    call_command("migrate", verbosity=0)
    call_command("load_voice_packs")
    connection.close()
