"""Middleware that refuses a request past a limit of size or load, before any work is done."""

from http import HTTPStatus

from fastapi import Request
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from clearway.error_handlers import create_error_response
from clearway.errors import ClearwayError

MAX_BODY_BYTES = 256 * 1024
MAX_URL_BYTES = 8 * 1024
# A load balancer that removed a busy host would overload the others.
HEALTH_PATH = "/health"


class ContentTooLargeError(ClearwayError):
    code = "content_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UrlTooLongError(ClearwayError):
    code = "url_too_long"
    status_code = HTTPStatus.REQUEST_URI_TOO_LONG


class OverloadedError(ClearwayError):
    code = "overloaded"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class BodyLimitMiddleware:
    """Starlette's body limit, which answers in plain text, with our error body instead.

    A route can raise the limit with its own `max_body_size`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == ContentTooLargeError.status_code:
                is_replaced = True
                limit = scope[MAX_BODY_SIZE_SCOPE_KEY]
                error = ContentTooLargeError(f"The request body is limited to {limit} bytes")
                await create_error_response(Request(scope), error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)


class AdmissionMiddleware:
    """Bounds the length of a URL, and the number of requests that are running or queued."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._pending_request_count = 0

    def _find_refusal(self, scope: Scope) -> ClearwayError | None:
        if len(scope["path"]) + len(scope["query_string"]) > MAX_URL_BYTES:
            return UrlTooLongError(f"The path and query are limited to {MAX_URL_BYTES} bytes")
        limit = scope["app"].state.settings.max_pending_requests
        if self._pending_request_count >= limit and scope["path"] != HEALTH_PATH:
            message = f"The process has reached MAX_PENDING_REQUESTS={limit}; retry the request"
            return OverloadedError(message, headers={"Retry-After": "1"})
        return None

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
        elif refusal := self._find_refusal(scope):
            await create_error_response(Request(scope), refusal)(scope, receive, send)
        else:
            self._pending_request_count += 1
            try:
                await self._app(scope, receive, send)
            finally:
                self._pending_request_count -= 1
