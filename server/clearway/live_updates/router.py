import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from http import HTTPStatus

import anyio
from fastapi import APIRouter, FastAPI, HTTPException, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from clearway.auth.dependencies import CurrentUser
from clearway.auth.sessions import AuthenticatedUser, authenticate_token
from clearway.auth.tokens import UnauthenticatedError
from clearway.database import DATABASE_UNAVAILABLE_ERRORS
from clearway.live_updates.dispatcher import EventDispatcher
from clearway.live_updates.publishing import BROADCAST_TOPIC
from clearway.live_updates.schemas import (
    EntitlementChanged,
    LiveEvent,
    LiveUpdate,
    SubscriptionRequest,
)
from clearway.rate_limits import RateLimitedError

SUBSCRIPTION_TIMEOUT_S = 10
UNAUTHENTICATED_CLOSE_CODE = 4401


@asynccontextmanager
async def run_dispatcher(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_dispatcher = EventDispatcher(app.state.settings.database_url)
    task = asyncio.create_task(app.state.event_dispatcher.run_forever())
    yield
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


router = APIRouter(tags=["live_updates"], lifespan=run_dispatcher)


async def receive_token(websocket: WebSocket) -> str:
    """Return the token in the client's first message, or "" if that is late or malformed."""
    with suppress(TimeoutError, ValidationError):
        message = await asyncio.wait_for(websocket.receive(), SUBSCRIPTION_TIMEOUT_S)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return SubscriptionRequest.model_validate_json(message.get("text") or "").token
    return ""


async def authenticate_or_close(websocket: WebSocket, token: str) -> AuthenticatedUser | None:
    state = websocket.app.state
    try:
        return await run_in_threadpool(authenticate_token, state.engine, state.settings, token)
    except UnauthenticatedError:
        await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
    except (RateLimitedError, *DATABASE_UNAVAILABLE_ERRORS):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    return None


async def send_events(websocket: WebSocket, queue: asyncio.Queue[LiveEvent], token: str) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            event = await queue.get()
            await websocket.send_text(event.model_dump_json())
            # Revoking a session publishes this event, so no polling is needed to notice it.
            may_be_revoked = isinstance(event, EntitlementChanged)
            if may_be_revoked and await authenticate_or_close(websocket, token) is None:
                return


def list_topics(user: AuthenticatedUser) -> list[str]:
    owner_ids = filter(None, (user.id, user.organisation_id))
    return [BROADCAST_TOPIC, *map(str, owner_ids)]


@router.websocket("/live-updates")
async def stream_live_updates(websocket: WebSocket) -> None:
    dispatcher: EventDispatcher = websocket.app.state.event_dispatcher
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        token = await receive_token(websocket)
        user = await authenticate_or_close(websocket, token)
        if user is None:
            return
        with dispatcher.subscribe(list_topics(user)) as queue:
            async with anyio.create_task_group() as tasks:
                tasks.start_soon(send_events, websocket, queue, token)
                # The protocol has no second client message, so this returns on disconnection.
                await websocket.receive()
                tasks.cancel_scope.cancel()


@router.get(
    "/live-updates",
    status_code=HTTPStatus.SWITCHING_PROTOCOLS,
    responses={HTTPStatus.OK: {"model": LiveUpdate, "description": "Each WebSocket message"}},
)
async def describe_live_updates(_: CurrentUser) -> None:
    """A WebSocket: connect, send `{"token": "..."}` and receive `LiveUpdate` messages.

    Close code 4401 means that the session has ended. A plain HTTP request gets 426.
    """
    raise HTTPException(HTTPStatus.UPGRADE_REQUIRED, headers={"Upgrade": "websocket"})
