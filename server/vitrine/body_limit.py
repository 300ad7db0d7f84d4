"""Refuses an oversized request body without buffering it.

FastAPI's own `max_body_size` answers in plain text, which the app cannot translate.
"""

from collections.abc import Mapping
from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vitrine.errors import ApiError, ErrorCode

# Room for the boundaries, headers and small fields that surround a file in a multipart body.
MULTIPART_OVERHEAD_BYTES = 65_536


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    error_code: ErrorCode

    def create_error(self) -> ApiError:
        return ApiError(413, self.error_code, f"body must be at most {self.max_bytes} bytes")


DEFAULT_BODY_LIMIT = BodyLimit(1_000_000, ErrorCode.BODY_TOO_LARGE)


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, limits_by_path: Mapping[str, BodyLimit]) -> None:
        self._app = app
        self._limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        limit = self._limits_by_path.get(path, DEFAULT_BODY_LIMIT)
        if int(Headers(scope=scope).get("content-length", 0)) > limit.max_bytes:
            await limit.create_error().to_response()(scope, receive, send)
            return

        received_bytes = 0

        # A chunked body declares no length, so it is counted as it arrives.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit.max_bytes:
                raise limit.create_error()
            return message

        await self._app(scope, receive_within_limit, send)
