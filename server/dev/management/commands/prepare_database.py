from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql

from dev.demo.loader import load_demo_data

URL_EXAMPLE = "DATABASE_URL=postgres://user:password@localhost/isletta"


class Command(BaseCommand):
    help = "Creates the database if it is missing, migrates it and loads the demo data once."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database(should_reset=options["reset"])
        except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
            cause = str(error).splitlines()[0]
            raise CommandError(
                "Start PostgreSQL, then create your role with "
                f"`sudo -u postgres createuser --createdb $USER` or set {URL_EXAMPLE} ({cause})"
            ) from error
        call_command("migrate", verbosity=0)
        load_demo_data()


def create_database(*, should_reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    with psycopg.connect(**parameters, autocommit=True) as server:
        if should_reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(identifier))
