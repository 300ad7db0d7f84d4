"""Writes server/openapi.json. Needs no database and no environment."""

import json
from pathlib import Path

from vitrine.app import create_api

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")
