import json

import pytest

from config.settings import development


@pytest.fixture(autouse=True)
def _use_development_store_clients(settings):
    settings.STORE_CLIENTS = development.STORE_CLIENTS


def link_fake_purchase(client, expires_at):
    proof = json.dumps({"purchaseId": "fake-1", "expiresAt": expires_at})
    return client.post("/purchases", {"store": "app_store", "proof": proof})


def test_fake_purchase_grants_premium(user_client):
    response = link_fake_purchase(user_client, "2999-01-01T00:00:00.000Z")

    assert response.json() == {"premium": True, "expiresAt": "2999-01-01T00:00:00Z"}


def test_past_expiry_ends_premium(user_client):
    link_fake_purchase(user_client, "2999-01-01T00:00:00.000Z")

    assert link_fake_purchase(user_client, "2000-01-01T00:00:00.000Z").json()["premium"] is False


def test_malformed_proof_is_rejected(user_client):
    assert link_fake_purchase(user_client, "tomorrow").status_code == 422
