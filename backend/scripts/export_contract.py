"""Writes what the app is generated from: the OpenAPI file and the nutrient catalogue."""

import json
from dataclasses import asdict
from pathlib import Path

import typer

from app.nutrition.catalogue import NUTRIENTS
from app.schemas.common import convert_to_camel_case
from dev.main import app


def format_nutrient_module() -> str:
    rows = [
        {convert_to_camel_case(name): value for name, value in asdict(item).items()} for item in NUTRIENTS
    ]
    lines = "".join(f"  {json.dumps(row, ensure_ascii=False)},\n" for row in rows)
    return (
        "// Generated from backend/app/nutrition/catalogue.py by `npm run generate`.\n"
        f"export const nutrientCatalogue = [\n{lines}] as const;\n"
    )


def export_contract(openapi_path: Path, nutrient_module_path: Path) -> None:
    openapi_path.write_text(json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n", encoding="utf-8")
    nutrient_module_path.write_text(format_nutrient_module(), encoding="utf-8")


if __name__ == "__main__":
    typer.run(export_contract)
