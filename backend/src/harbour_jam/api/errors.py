"""Gives every failure one JSON shape."""

from collections.abc import Sequence
from typing import Annotated

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic.config import JsonDict

from harbour_jam.core.errors import DomainError, InvalidInputError
from harbour_jam.core.schemas import ApiModel


def _publish_error_codes(schema: JsonDict) -> None:
    """List every code in the OpenAPI file, so that the app fails to compile without its text."""
    schema["enum"] = [*sorted(error_class.code for error_class in DomainError.__subclasses__())]


class ErrorResponse(ApiModel):
    code: Annotated[str, Field(json_schema_extra=_publish_error_codes)]
    title: str
    detail: str
    context: dict[str, str | int]


def add_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        return _build_error_response(error)

    @api.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The default handler echoes the input, which can be large or impossible to encode.
        first_error = error.errors()[0]
        return _build_error_response(
            convert_validation_error(location=first_error["loc"], problem=first_error["msg"])
        )


def convert_validation_error(*, location: Sequence[str | int], problem: str) -> InvalidInputError:
    """location starts with the part of the request, such as "body", and ends with the field."""
    request_part, *path = (str(segment) for segment in location)
    return InvalidInputError(field=".".join(path) or request_part, problem=problem)


def build_error_body(error: DomainError) -> dict[str, object]:
    body = ErrorResponse(
        code=error.code, title=error.title, detail=str(error), context=error.context
    )
    return body.model_dump()


def _build_error_response(error: DomainError) -> JSONResponse:
    return JSONResponse(build_error_body(error), status_code=error.status_code)
