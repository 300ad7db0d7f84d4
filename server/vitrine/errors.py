"""The error body `{code, message, fieldErrors?}` and the handlers that produce it."""

import logging
from enum import StrEnum
from typing import Any

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from vitrine.schemas import ApiModel, Omittable

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 20


class ErrorCode(StrEnum):
    VALIDATION_FAILED = "VALIDATION_FAILED"
    UNAUTHORIZED = "UNAUTHORIZED"
    ACCOUNT_DELETED = "ACCOUNT_DELETED"
    CODE_INCORRECT = "CODE_INCORRECT"
    CODE_EXPIRED = "CODE_EXPIRED"
    RATE_LIMITED = "RATE_LIMITED"
    MAIL_NOT_SENT = "MAIL_NOT_SENT"
    NOT_FOUND = "NOT_FOUND"
    METHOD_NOT_ALLOWED = "METHOD_NOT_ALLOWED"
    BODY_TOO_LARGE = "BODY_TOO_LARGE"
    CABINET_LIMIT_REACHED = "CABINET_LIMIT_REACHED"
    CABINET_OFFLINE = "CABINET_OFFLINE"
    CABINET_UNPAIRED = "CABINET_UNPAIRED"
    COMMAND_PENDING = "COMMAND_PENDING"
    PAIRING_TOKEN_INVALID = "PAIRING_TOKEN_INVALID"
    ITEM_LIMIT_REACHED = "ITEM_LIMIT_REACHED"
    TASTING_LIMIT_REACHED = "TASTING_LIMIT_REACHED"
    NOT_AN_IMAGE = "NOT_AN_IMAGE"
    PHOTO_TOO_LARGE = "PHOTO_TOO_LARGE"
    REMINDER_LIMIT_REACHED = "REMINDER_LIMIT_REACHED"
    IMPORT_FILE_TOO_LARGE = "IMPORT_FILE_TOO_LARGE"
    IMPORT_TOO_MANY_ROWS = "IMPORT_TOO_MANY_ROWS"
    IMPORT_FILE_UNREADABLE = "IMPORT_FILE_UNREADABLE"
    IMPORT_FILE_EMPTY = "IMPORT_FILE_EMPTY"
    IMPORT_QUESTION_OPEN = "IMPORT_QUESTION_OPEN"
    SERVICE_UNAVAILABLE = "SERVICE_UNAVAILABLE"
    INTERNAL_ERROR = "INTERNAL_ERROR"


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    field_errors: Omittable[dict[str, str]] = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was refused"},
    "5XX": {"model": ErrorBody, "description": "The request failed and may be retried"},
}


class ApiError(HTTPException):
    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code
        self.field_errors = field_errors

    def to_response(self) -> JSONResponse:
        body: dict[str, object] = {"code": self.code, "message": self.detail}
        if self.field_errors:
            body["fieldErrors"] = self.field_errors
        return JSONResponse(body, self.status_code, self.headers)


class NotFoundError(ApiError):
    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, f"{resource} {resource_id} does not exist")


class UnauthorizedError(ApiError):
    def __init__(self, message: str, code: ErrorCode = ErrorCode.UNAUTHORIZED) -> None:
        headers = {"WWW-Authenticate": "Bearer"}
        super().__init__(401, code, message, headers=headers)


class InvalidFieldsError(ApiError):
    def __init__(self, field_errors: dict[str, str]) -> None:
        message = "; ".join(f"{field}: {reason}" for field, reason in field_errors.items())
        super().__init__(422, ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors)


async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        return error.to_response()
    codes = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}
    code = codes.get(error.status_code, ErrorCode.VALIDATION_FAILED)
    headers = dict(error.headers or {})
    return ApiError(error.status_code, code, error.detail, headers=headers).to_response()


async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = {}
    for detail in error.errors()[:MAX_FIELD_ERROR_COUNT]:
        source, *path = detail["loc"]
        is_whole_body = not path or detail["type"] == "json_invalid"
        field_errors[source if is_whole_body else ".".join(map(str, path))] = detail["msg"]
    return InvalidFieldsError(field_errors).to_response()


async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
    """Answer 503 if a retry can succeed; any other database error is a fault."""
    if isinstance(error, sqlalchemy_errors.DBAPIError):
        # OperationalError includes a server that is starting or stopping, and a deadlock.
        is_operational = isinstance(error, sqlalchemy_errors.OperationalError)
        if not (is_operational or error.connection_invalidated):
            raise error
    logger.warning("The database is unavailable: %s", type(error).__name__)
    return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable").to_response()


async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
    return ApiError(500, ErrorCode.INTERNAL_ERROR, "unexpected server error").to_response()


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(Exception)(handle_unexpected_error)
    for error_class in (
        OSError,
        asyncpg.OperatorInterventionError,
        asyncpg.PostgresConnectionError,
        asyncpg.TooManyConnectionsError,
        sqlalchemy_errors.DBAPIError,
        sqlalchemy_errors.TimeoutError,
    ):
        app.exception_handler(error_class)(handle_database_error)
