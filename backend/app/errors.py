"""Errors that services raise and the API returns as `{code, message, fields}`.

`message` is for developers. The app maps `code` to the text that users see. A service defines its own
subclasses beside the code that raises them.
"""


class ApiError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.fields = fields


class FailedAttemptError(ApiError):
    """A refusal whose transaction is committed, because it holds the count of failed attempts."""


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class SubscriptionRequiredError(ForbiddenError):
    code = "subscription_required"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidFieldError(ApiError):
    status_code = 422
    code = "validation_failed"

    def __init__(self, field: str, message: str) -> None:
        super().__init__(f"{field} {message}", {field: message})
