"""These tests reach the fake gateway of `npm run dev` over HTTP, and it calls a live server."""

import sys
from pathlib import Path

sys.path.append(str(Path(__file__).parents[3] / "dev/server"))
