"""The server of the browser tests, on an empty database. Started by e2e/support/api-server.ts."""

import os
import shutil

import django
import uvicorn

from dev.database import prepare_database

if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.e2e_settings"
    shutil.rmtree(os.environ["E2E_DATA_DIRECTORY"], ignore_errors=True)
    django.setup()
    prepare_database(drop_existing=True)
    uvicorn.run(
        "config.asgi:application",
        port=int(os.environ["E2E_API_PORT"]),
        lifespan="off",
        log_level="warning",
    )
