"""The server of `npm run dev`. Usage: python -m dev.run_server"""

import os

import django
import uvicorn

from dev.database import prepare_database

PORT = 8000

if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "config.settings.development"
    django.setup()
    prepare_database()
    uvicorn.run(
        "config.asgi:application",
        host=os.environ.get("DEV_SERVER_HOST", "127.0.0.1"),
        port=PORT,
        lifespan="off",
        proxy_headers=False,
        reload=True,
    )
