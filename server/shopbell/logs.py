"""Writes every log record to stderr as one line of JSON."""

import logging
import traceback
from typing import Any

import psycopg
import structlog
from sqlalchemy.exc import DBAPIError
from structlog.typing import ExcInfo

REQUEST_FIELD_NAMES = ["method", "path", "status_code", "client_address", "duration_ms"]


def format_exception(exc_info: ExcInfo) -> str:
    """Return the stack and the type. Most exception messages can quote user text, so omit them."""
    _, error, error_traceback = exc_info
    cause = error.orig if isinstance(error, DBAPIError) else error
    summary = type(cause).__name__
    if isinstance(cause, OSError | psycopg.OperationalError):
        summary += f": {cause}"
    elif isinstance(cause, psycopg.Error):
        summary += f": sqlstate={cause.sqlstate} constraint={cause.diag.constraint_name}"
    return "".join(traceback.format_tb(error_traceback)) + summary


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(REQUEST_FIELD_NAMES),
            structlog.processors.ExceptionRenderer(format_exception),
        ],
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )


def build_log_config(level: str) -> dict[str, Any]:
    """Apply `level` to this package only: below WARNING, libraries log URLs and socket frames."""
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": "shopbell.logs.create_log_formatter"}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        "root": {"handlers": ["stderr"], "level": "WARNING"},
        "loggers": {"shopbell": {"level": level}},
    }
