"""Limits request bodies in ASGI, because Django reads a whole body before any middleware runs."""

import json
from http import HTTPStatus

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)
from django.conf import settings

from common.errors import ErrorCode


class BodyTooLargeError(Exception):
    pass


def get_max_body_bytes(path: str) -> int:
    for path_prefix, max_bytes in settings.MAX_BODY_BYTES_BY_PATH_PREFIX.items():
        if path.startswith(path_prefix):
            return max_bytes
    return settings.MAX_BODY_BYTES


async def send_rejection(send: ASGISendCallable, max_bytes: int) -> None:
    message = f"The request body exceeds {max_bytes} bytes."
    body = json.dumps({"code": ErrorCode.BODY_TOO_LARGE, "message": message}).encode()
    await send(
        {
            "type": "http.response.start",
            "status": HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "headers": [(b"content-type", b"application/json")],
            "trailers": False,
        }
    )
    await send({"type": "http.response.body", "body": body, "more_body": False})


class BodyLimitMiddleware:
    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        max_bytes = get_max_body_bytes(scope["path"])
        received_bytes = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            event = await receive()
            if event["type"] == "http.request":
                received_bytes += len(event.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError
            return event

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            await send_rejection(send, max_bytes)
