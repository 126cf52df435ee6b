import asyncio
import json
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import create_async_engine
from websockets import connect

from rennbuch import database
from rennbuch.accounts.tokens import TOKEN_LIFETIMES
from rennbuch.sync import notifications, websocket
from rennbuch.sync.notifications import change_listener
from tests.helpers import create_vehicle, push_records, upload_file

TIMEOUT_SECONDS = 20
LISTENER_FILTER = "FROM pg_stat_activity WHERE datname = current_database() AND query ^@ 'LISTEN'"


@pytest.fixture(scope="module")
async def socket_url(server_url):
    """The WebSocket's address, once the LISTEN connection is open."""
    with change_listener.subscribe(uuid4()) as connected_event:
        async with change_listener.run_in_background():
            await asyncio.wait_for(connected_event.wait(), TIMEOUT_SECONDS)
            yield f"{server_url.replace('http', 'ws')}/sync/notifications"


async def receive_type(connection):
    return json.loads(await asyncio.wait_for(connection.recv(), TIMEOUT_SECONDS))["type"]


async def receive_close_code(connection):
    await asyncio.wait_for(connection.wait_closed(), TIMEOUT_SECONDS)
    return connection.close_code


def create_authentication_message(client):
    return json.dumps({"accessToken": client.headers["Authorization"].removeprefix("Bearer ")})


@asynccontextmanager
async def subscribe(socket_url, client):
    async with connect(socket_url, proxy=None) as connection:
        await connection.send(create_authentication_message(client))
        assert await receive_type(connection) == "ready"
        yield connection


@pytest.mark.parametrize(
    "make_change",
    [
        lambda client: push_records(client, create_vehicle()),
        lambda client: upload_file(client, "car.jpg"),
        lambda client: client.delete("/me/data"),
    ],
    ids=["push", "upload", "erasure"],
)
async def test_change_sends_a_notification(socket_url, client, make_change):
    async with subscribe(socket_url, client) as connection:
        await make_change(client)

        assert await receive_type(connection) == "changed"


async def test_another_users_change_sends_no_notification(socket_url, client, other_client):
    async with (
        subscribe(socket_url, client) as connection,
        subscribe(socket_url, other_client) as other_connection,
    ):
        await push_records(other_client, create_vehicle())
        await receive_type(other_connection)

        with pytest.raises(TimeoutError):
            await asyncio.wait_for(connection.recv(), 0.1)


@pytest.mark.parametrize("message", ['{"accessToken": "forged"}', "not json", b"binary"])
async def test_bad_first_message_closes_the_socket(socket_url, message):
    async with connect(socket_url, proxy=None) as connection:
        await connection.send(message)

        assert await receive_close_code(connection) == 4401


async def test_client_without_a_first_message_times_out(socket_url, monkeypatch):
    monkeypatch.setattr(websocket, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    async with connect(socket_url, proxy=None) as connection:
        assert await receive_close_code(connection) == 4401


async def test_socket_closes_when_its_token_expires(socket_url, create_client, user, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, "access", timedelta(seconds=1))

    async with connect(socket_url, proxy=None) as connection:
        await connection.send(create_authentication_message(await create_client(user)))

        assert await receive_close_code(connection) == 4401


async def test_lost_listen_connection_makes_clients_sync(socket_url, client, session, monkeypatch):
    monkeypatch.setattr(notifications, "RECONNECT_DELAY_SECONDS", 0)

    async with subscribe(socket_url, client) as connection:
        await session.execute(text(f"SELECT pg_terminate_backend(pid) {LISTENER_FILTER}"))

        assert await receive_type(connection) == "changed"


async def test_unreachable_database_closes_the_socket_for_a_retry(
    socket_url, client, monkeypatch, tmp_path
):
    engine = create_async_engine("postgresql+psycopg://", connect_args={"host": str(tmp_path)})
    monkeypatch.setattr(database, "get_engine", lambda: engine)

    async with connect(socket_url, proxy=None) as connection:
        await connection.send(create_authentication_message(client))

        assert await receive_close_code(connection) == 1013


async def test_sockets_of_one_account_are_limited(socket_url, client, monkeypatch):
    monkeypatch.setattr(notifications, "MAX_SUBSCRIPTIONS_PER_USER", 1)

    async with subscribe(socket_url, client), connect(socket_url, proxy=None) as connection:
        await connection.send(create_authentication_message(client))

        assert await receive_close_code(connection) == 1013
