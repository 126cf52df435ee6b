"""Domain errors. A feature subclasses one of these and sets its own `code`."""

from collections.abc import Mapping


class DomainError(Exception):
    """Becomes the response `{ code, message }`. Clients translate `code`; `message` is for logs."""

    status_code = 400
    code = "bad_request"

    def __init__(
        self,
        message: str,
        *,
        details: Mapping[str, object] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.details = details
        self.headers = headers


class UnauthorizedError(DomainError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"


class PayloadTooLargeError(DomainError):
    status_code = 413
    code = "payload_too_large"


class InvalidRequestError(DomainError):
    status_code = 422
    code = "invalid_request"


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
