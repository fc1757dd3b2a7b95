from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from skillyard.core.errors import ApplicationError, InvalidInputError, UnavailableError
from skillyard.core.schemas import ErrorSchema

logger = structlog.get_logger()


def build_error_response(error: ApplicationError) -> JSONResponse:
    body = ErrorSchema(code=error.code, message=error.message, details=error.details)
    return JSONResponse(body.model_dump(exclude_none=True), error.status)


def add_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(ApplicationError)
    async def handle_refusal(_request: Request, error: ApplicationError) -> JSONResponse:
        return build_error_response(error)

    @api.exception_handler(RequestValidationError)
    async def handle_invalid_request(_request: Request, error: RequestValidationError) -> JSONResponse:
        problems = [f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}" for problem in error.errors()]
        return build_error_response(InvalidInputError("; ".join(problems[:5])))

    @api.exception_handler(HTTPException)
    async def handle_routing_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @api.exception_handler(OSError)
    @api.exception_handler(PoolTimeoutError)
    @api.exception_handler(InterfaceError)
    @api.exception_handler(OperationalError)
    async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("dependency_unavailable", error_type=type(error).__name__)
        return build_error_response(UnavailableError("the database or the disk is unavailable; retry later"))
