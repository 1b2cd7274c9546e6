"""Limits request bodies in ASGI, because Django reads a whole body before any middleware runs."""

import json
from collections.abc import Awaitable, Callable, Mapping
from http import HTTPStatus
from typing import Any

from django.conf import settings

from common.errors import ErrorCode

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodyTooLargeError(Exception):
    pass


def get_max_body_bytes(path: str) -> int:
    for path_prefix, max_bytes in settings.MAX_BODY_BYTES_BY_PATH_PREFIX.items():
        if path.startswith(path_prefix):
            return max_bytes
    return settings.MAX_BODY_BYTES


async def send_rejection(send: Send, max_bytes: int) -> None:
    error = {
        "code": ErrorCode.BODY_TOO_LARGE,
        "message": f"The request body exceeds {max_bytes} bytes.",
    }
    await send(
        {
            "type": "http.response.start",
            "status": HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "headers": [(b"content-type", b"application/json")],
        }
    )
    await send({"type": "http.response.body", "body": json.dumps(error).encode()})


class BodyLimitMiddleware:
    def __init__(self, application: Callable[[Scope, Receive, Send], Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_bytes = get_max_body_bytes(scope["path"])
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError
            return message

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            await send_rejection(send, max_bytes)
