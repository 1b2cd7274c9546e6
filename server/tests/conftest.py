import shutil

import pytest
from django.conf import settings

from tests.production import Deployment


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    ignore = shutil.ignore_patterns(".*", "dev", "media", "packs", "staticfiles", "tests")
    return shutil.copytree(
        settings.BASE_DIR, tmp_path_factory.mktemp("release") / "server", ignore=ignore
    )


@pytest.fixture
def deployment(transactional_db, release_directory, redis_url, redis_key_prefix):
    return Deployment(release_directory, REDIS_URL=redis_url, REDIS_KEY_PREFIX=redis_key_prefix)
