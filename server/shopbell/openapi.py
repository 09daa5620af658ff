"""Builds the OpenAPI document, including the socket frames that no route mentions."""

from typing import Any

from fastapi import FastAPI
from pydantic import TypeAdapter
from pydantic.json_schema import JsonSchemaMode

from shopbell.error_handlers import ErrorResponse
from shopbell.event_catalog import AgentEvent, WidgetEvent
from shopbell.realtime.schemas import AgentCommand
from shopbell.routes import ROUTERS
from shopbell.widget.schemas import WidgetCommand

API_VERSION = "0.1.0"
FRAME_TYPES: list[tuple[str, Any, JsonSchemaMode]] = [
    ("AgentCommand", AgentCommand, "validation"),
    ("AgentEvent", AgentEvent, "serialization"),
    ("WidgetCommand", WidgetCommand, "validation"),
    ("WidgetEvent", WidgetEvent, "serialization"),
]


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(
        title="Shopbell",
        version=API_VERSION,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "503": {"model": ErrorResponse, "description": "A dependency is unavailable"},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    document = app.openapi()

    schemas = document["components"]["schemas"]
    for name, frame_type, mode in FRAME_TYPES:
        schema = TypeAdapter(frame_type).json_schema(
            mode=mode, ref_template="#/components/schemas/{model}"
        )
        schemas = schema.pop("$defs") | schemas | {name: schema}
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
