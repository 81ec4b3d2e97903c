import json
from functools import cache
from pathlib import Path
from typing import Any

from django.db import connection
from djangorestframework_camel_case.util import camel_to_underscore

from foods.models import Food

SEED_PATH = Path(__file__).parent / "seed" / "foods.json"
OMITTED_FIELD_DEFAULTS = {"name_zh": "", "aliases": [], "recipe": [], "retired": False}
ASSIGNMENTS = ", ".join(f"{field.column} = excluded.{field.column}" for field in Food._meta.fields)
# bulk_create cannot express this WHERE clause, which also protects an edit made during the load.
UPSERT_SQL = f"""
    INSERT INTO foods_food SELECT * FROM jsonb_populate_recordset(NULL::foods_food, %s)
    ON CONFLICT (id) DO UPDATE SET {ASSIGNMENTS} WHERE foods_food.revision IS NULL
"""

convert_key = cache(camel_to_underscore)


def convert_keys(fields: dict[str, Any]) -> dict[str, Any]:
    return {convert_key(name): value for name, value in fields.items()}


def load_food_seed(path: Path = SEED_PATH) -> int:
    """Writes every seed food that no admin has changed, and returns their count."""
    foods = json.loads(path.read_bytes(), object_hook=convert_keys)
    rows = [OMITTED_FIELD_DEFAULTS | food for food in foods]
    with connection.cursor() as cursor:
        cursor.execute(UPSERT_SQL, [json.dumps(rows)])
        return cursor.rowcount
