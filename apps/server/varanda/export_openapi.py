"""Writes the OpenAPI document: `python -m varanda.export_openapi OUTPUT_PATH`."""

import json
import sys
from pathlib import Path

from varanda.core.openapi import build_openapi_document
from varanda.features import load_features

if __name__ == "__main__":
    load_features()
    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    Path(sys.argv[1]).write_text(f"{document}\n", encoding="utf-8")
