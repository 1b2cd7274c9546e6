"""Tells an account's open sockets to recheck their token and entitlement."""

from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_account_group(user_id: UUID) -> str:
    return f"account.{user_id}"


def publish_account_change(user_id: UUID) -> None:
    def send_event() -> None:
        group_send = async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)
        group_send(get_account_group(user_id), {"type": "account.changed"})

    # `robust` logs a Redis failure instead of failing a request whose change is committed.
    transaction.on_commit(send_event, robust=True)
