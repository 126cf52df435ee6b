"""Fixtures for all features. A run creates, migrates and finally drops a database of its own."""

import asyncio
import os
import secrets
import socket
from importlib import import_module
from uuid import uuid4

import httpx2
import pytest
import uvicorn
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import NullPool, create_engine, make_url, select, text

from dev.mail_sink import start_mail_sink
from rennbuch.accounts.login_sessions import issue_tokens
from rennbuch.accounts.passwords import password_context
from rennbuch.accounts.service import create_user
from rennbuch.cli import migrate_database
from rennbuch.config import Settings, get_settings
from rennbuch.database import get_engine, open_session
from rennbuch.mail.service import SEND_MAIL_JOB
from rennbuch.models import metadata
from rennbuch.outbox.models import OutboxJob
from rennbuch.outbox.service import run_due_jobs
from tests.helpers import BASE_URL, PASSWORD, submit_form

SERVER_URL = make_url(
    os.environ.get("DATABASE_URL") or "postgresql://postgres@localhost:5432/postgres"
).set(drivername="postgresql+psycopg")
DATABASE_NAME = f"rennbuch_test_{uuid4().hex}"


def pytest_configure():
    for name in Settings.model_fields:
        os.environ.pop(name.upper(), None)
    database_url = SERVER_URL.set(database=DATABASE_NAME)
    os.environ["DATABASE_URL"] = database_url.render_as_string(hide_password=False)
    os.environ["SECRET_KEY"] = secrets.token_hex(32)
    os.environ["PUBLIC_URL"] = BASE_URL
    password_context.update(bcrypt_sha256__rounds=4)
    hypothesis_settings.register_profile(
        "seeded",
        derandomize=True,
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database():
    """The migrated database. Use it directly only for data that several tests share."""
    server_engine = create_engine(
        SERVER_URL.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with server_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {DATABASE_NAME}"))
        connection.execute(text(f"ALTER DATABASE {DATABASE_NAME} SET synchronous_commit = off"))
    try:
        migrate_database()
        # Registers the outbox's job handlers, as starting the worker does.
        import_module("rennbuch.worker").app.loader.import_default_modules()
        yield
        await get_engine().dispose()
    finally:
        with server_engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {DATABASE_NAME} WITH (FORCE)"))


@pytest.fixture
async def clean_database(database):
    """Empties every table after the test."""
    yield
    statements = [f'DELETE FROM "{table.name}"' for table in reversed(metadata.sorted_tables)]
    async with get_engine().begin() as connection:
        await connection.exec_driver_sql(";".join(statements))


@pytest.fixture
def settings(monkeypatch, tmp_path):
    """The live settings. Change one with `monkeypatch.setattr(settings, name, value)`."""
    monkeypatch.setattr(get_settings(), "attachment_directory", tmp_path / "attachments")
    return get_settings()


@pytest.fixture
async def session(clean_database, settings):
    """A session for arranging and inspecting rows. Commit before calling the API."""
    async with open_session() as session:
        yield session
        await session.rollback()


@pytest.fixture(scope="session")
def app():
    # main.py reads the settings on import, so it has to follow pytest_configure.
    from rennbuch.main import app

    return app


@pytest.fixture(scope="session")
async def server_url(app, database):
    """The address of the app on a loopback port, served from the tests' event loop."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server_task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await server_task


@pytest.fixture
def create_client(app, clean_database, settings):
    """`await create_client(user)` returns an HTTP client that sends the user's access token."""

    async def create_http_client(user=None):
        client = httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url=BASE_URL)
        if user is not None:
            async with open_session() as session:
                tokens = await issue_tokens(session, user)
            client.headers["Authorization"] = f"Bearer {tokens.access_token}"
        return client

    return create_http_client


@pytest.fixture
def create_account(clean_database):
    """`await create_account(role="staff")` returns a committed User whose password is PASSWORD."""

    async def create_committed_user(email=None, **options):
        async with open_session() as session:
            email = email or f"{uuid4().hex}@example.com"
            return await create_user(session, email, PASSWORD, **options)

    return create_committed_user


@pytest.fixture
async def user(create_account):
    return await create_account("owner@example.com")


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def client(create_client, user):
    """An HTTP client signed in as `user`."""
    return await create_client(user)


@pytest.fixture
async def other_client(create_client, create_account):
    """An HTTP client signed in as another customer."""
    return await create_client(await create_account("other@example.com"))


@pytest.fixture
def create_browser(create_client):
    """`await create_browser(user)` returns an HTTP client with the user's session cookie."""

    async def sign_in(user):
        browser = await create_client()
        response = await submit_form(
            browser, "/garage/sign-in", {"email": user.email, "password": PASSWORD}
        )
        assert response.status_code == 303
        return browser

    return sign_in


@pytest.fixture
async def staff_browser(create_browser, create_account):
    return await create_browser(await create_account("staff@example.com", role="staff"))


@pytest.fixture
def get_queued_mail(clean_database):
    """`await get_queued_mail()` returns the outbox's `{recipient, subject, body}` payloads."""

    async def read_payloads():
        statement = select(OutboxJob.payload).filter_by(name=SEND_MAIL_JOB).order_by(OutboxJob.id)
        async with open_session() as session:
            return list(await session.scalars(statement))

    return read_payloads


@pytest.fixture
async def deliver_mail(database, settings, monkeypatch):
    """`await deliver_mail()` runs the outbox and returns the text that reached the SMTP server."""
    received_mail = []

    async def run_outbox():
        async with open_session() as session:
            await run_due_jobs(session)
        return received_mail

    async with await start_mail_sink(0, received_mail.append) as server:
        monkeypatch.setattr(settings, "smtp_host", "127.0.0.1")
        monkeypatch.setattr(settings, "smtp_port", server.sockets[0].getsockname()[1])
        monkeypatch.setattr(settings, "smtp_security", "none")
        yield run_outbox
