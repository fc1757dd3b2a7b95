import os
from pathlib import Path
from urllib.parse import urlsplit

from tzlocal import get_localzone_name

from dev.databases import get_database_url
from skillyard.core.settings import Settings


def load_dev_settings() -> Settings:
    """Fill in the settings that production requires. The environment still takes precedence."""
    database_url = get_database_url()
    defaults = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "development-only-key-that-signs-nothing-real",
        "PUBLIC_URL": f"http://127.0.0.1:{os.environ.get('PORT', '8000')}",
        "TIME_ZONE": get_localzone_name(),
        "IMAGE_DIRECTORY": str(Path(__file__).parents[1] / "var" / urlsplit(database_url).path.lstrip("/")),
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
    return Settings()
