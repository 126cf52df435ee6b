import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from rennbuch.database import DATABASE_UNAVAILABLE_ERRORS
from rennbuch.errors import (
    DomainError,
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from rennbuch.pages.error_page import find_home_path, render_error_page

MAX_REPORTED_FIELD_ERRORS = 5

logger = logging.getLogger(__name__)


def convert_to_domain_error(error: Exception) -> DomainError:
    if isinstance(error, DomainError):
        return error
    if isinstance(error, RequestValidationError):
        # The default response echoes the request body, which can hold a password.
        field_errors = [
            f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
            for field_error in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
        ]
        return InvalidRequestError("; ".join(field_errors))
    if isinstance(error, HTTPException):
        if error.status_code == PayloadTooLargeError.status_code:
            return PayloadTooLargeError(error.detail)
        http_error = DomainError(error.detail, headers=error.headers)
        http_error.status_code = error.status_code
        http_error.code = HTTPStatus(error.status_code).name.lower()
        return http_error
    logger.error("database request failed", exc_info=error)
    return ServiceUnavailableError("the database is unavailable")


async def handle_error(request: Request, error: Exception) -> Response:
    domain_error = convert_to_domain_error(error)
    if home_path := find_home_path(request):
        return render_error_page(request, domain_error, home_path)

    # A message can quote request text that UTF-8 cannot encode.
    message = domain_error.message.encode(errors="replace").decode()
    body = {"code": domain_error.code, "message": message}
    if domain_error.details is not None:
        body["details"] = jsonable_encoder(domain_error.details)
    return JSONResponse(body, domain_error.status_code, domain_error.headers)


def register_error_handlers(app: FastAPI) -> None:
    for error_type in (
        DomainError,
        RequestValidationError,
        HTTPException,
        *DATABASE_UNAVAILABLE_ERRORS,
    ):
        app.add_exception_handler(error_type, handle_error)
