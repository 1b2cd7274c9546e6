from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.db import close_old_connections
from django.db.models.fields.files import FieldFile
from django.http import StreamingHttpResponse

CHUNK_BYTES = 256 * 1024


async def read_chunks(file: FieldFile) -> AsyncIterator[bytes]:
    with file:
        while chunk := await sync_to_async(file.read)(CHUNK_BYTES):
            yield chunk


def stream_file(file: FieldFile, content_type: str) -> StreamingHttpResponse:
    """Streams in constant memory. Under ASGI, `FileResponse` buffers the whole file."""
    # Otherwise a slow download would hold a pooled database connection until it ends.
    close_old_connections()
    return StreamingHttpResponse(
        read_chunks(file.open()), content_type=content_type, headers={"Content-Length": file.size}
    )
