from http import HTTPStatus


class ApplicationError(Exception):
    """A refusal. The app turns the stable `code` and `details` into the user's words; `message` is for developers."""

    status: HTTPStatus
    code: str

    def __init__(self, message: str, *, code: str | None = None, details: dict[str, int | str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.details = details


class NotAuthenticatedError(ApplicationError):
    status = HTTPStatus.UNAUTHORIZED
    code = "not_authenticated"


class AccessDeniedError(ApplicationError):
    status = HTTPStatus.FORBIDDEN
    code = "no_access"


class NotFoundError(ApplicationError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(ApplicationError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class GoneError(ApplicationError):
    status = HTTPStatus.GONE
    code = "gone"


class TooLargeError(ApplicationError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "too_large"


class InvalidInputError(ApplicationError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class TooManyRequestsError(ApplicationError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_requests"


class UnavailableError(ApplicationError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "unavailable"


class InternalError(ApplicationError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
