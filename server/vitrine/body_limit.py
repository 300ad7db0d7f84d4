"""Refuses an oversized request body without buffering it.

FastAPI's own `max_body_size` answers in plain text, which the app cannot translate.
"""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vitrine.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 1_000_000


def create_body_error(max_bytes: int) -> ApiError:
    return ApiError(413, ErrorCode.BODY_TOO_LARGE, f"body must be at most {max_bytes} bytes")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self._max_bytes_by_path.get(path, MAX_BODY_BYTES)
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await create_body_error(max_bytes).to_response()(scope, receive, send)
            return

        received_bytes = 0

        # A chunked body declares no length, so it is counted as it arrives.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise create_body_error(max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
