import asyncio
import json
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import authenticate_token
from accounts.events import get_account_group
from accounts.models import User
from subscriptions.selectors import Entitlement, get_entitlement
from subscriptions.serializers import EntitlementSerializer


class CloseCode(IntEnum):
    RECONNECT = 1000
    MALFORMED_MESSAGE = 4400
    NOT_AUTHENTICATED = 4401
    AUTHENTICATION_TIMEOUT = 4408


def parse_token(text: str | None) -> str | None:
    """Returns the token of an `authenticate` message, or None for any other message."""
    try:
        message = json.loads(text or "")
    except (RecursionError, ValueError):
        return None
    match message:
        case {"type": "authenticate", "token": str(token)} if token.isascii():
            return token
    return None


class EntitlementConsumer(AsyncWebsocketConsumer):
    """Sends the account's entitlement after authentication, and again whenever it changes.

    The token arrives in the first message, because proxies log URLs.
    """

    token: str | None = None
    sent_entitlement: Entitlement | None = None
    close_timer: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(
            settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS, CloseCode.AUTHENTICATION_TIMEOUT
        )

    async def disconnect(self, code: int) -> None:
        self.cancel_scheduled_close()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        token = parse_token(text_data)
        if token is None or self.token is not None:
            await self.close(CloseCode.MALFORMED_MESSAGE)
            return
        self.token = token
        if user := await self.authenticate_or_close():
            # Joining before the first read leaves no interval in which a change is missed.
            group = get_account_group(user.id)
            self.groups = [group]
            await self.channel_layer.group_add(group, self.channel_name)
            self.schedule_close(settings.SOCKET_LIFETIME_SECONDS, CloseCode.RECONNECT)
            await self.send_entitlement()

    async def account_changed(self, event: dict[str, Any]) -> None:
        await self.send_entitlement()

    async def send_entitlement(self) -> None:
        user = await self.authenticate_or_close()
        if user is None:
            return
        entitlement = await database_sync_to_async(get_entitlement)(user)
        if entitlement != self.sent_entitlement:
            self.sent_entitlement = entitlement
            message = {"type": "entitlement", **EntitlementSerializer(entitlement).data}
            await self.send(json.dumps(message))

    async def authenticate_or_close(self) -> User | None:
        if self.token is None:
            return None
        try:
            return await database_sync_to_async(authenticate_token)(self.token)
        except AuthenticationFailed:
            await self.close(CloseCode.NOT_AUTHENTICATED)
            return None

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        # Events that are already queued must not write to the closed socket.
        self.token = None
        await super().close(code, reason)

    def schedule_close(self, delay_seconds: float, code: CloseCode) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        self.cancel_scheduled_close()
        self.close_timer = asyncio.create_task(close_after_delay())

    def cancel_scheduled_close(self) -> None:
        if self.close_timer:
            self.close_timer.cancel()
