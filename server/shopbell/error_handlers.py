"""Converts exceptions to `{code, detail}` responses."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from shopbell.errors import ApiError
from shopbell.schemas import Schema

MAX_REPORTED_VALIDATION_ERRORS = 5
# Python 3.13 renamed this status, and codes must not depend on the version.
CODES_BY_STATUS = {413: "payload_too_large"}

logger = logging.getLogger(__name__)


class ErrorResponse(Schema):
    code: str
    detail: str


def build_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The input is not echoed: it can be large, private or not encodable as UTF-8.
        detail = "; ".join(
            f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
            for field_error in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return build_error_response(422, "invalid_request", detail)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_STATUS.get(error.status_code, HTTPStatus(error.status_code).name.lower())
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, error: ClientDisconnect) -> JSONResponse:
        return build_error_response(400, "client_disconnected", "the body is incomplete")

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(request: Request, error: IntegrityError) -> JSONResponse:
        if not isinstance(error.orig, ForeignKeyViolation):
            raise error
        return build_error_response(
            409, "resource_erased", "a record that the request refers to was erased meanwhile"
        )

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed: %s", error)
        return build_error_response(
            503, "database_unavailable", "The database is unavailable", {"Retry-After": "1"}
        )
