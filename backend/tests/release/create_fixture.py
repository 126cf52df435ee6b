"""Saves the database and files of this version as a fixture. Run it once for each release."""

import asyncio
import json
import shutil
import subprocess
from functools import partial
from importlib.metadata import version
from pathlib import Path

import httpx2
import uvicorn

from dev.benchmarks.support.server import REQUEST_TIMEOUT_SECONDS, create_listener, run_api_server
from dev.payment_gateway.app import create_gateway_app
from dev.payment_gateway.ledger import Ledger
from rennbuch.config import get_settings
from rennbuch.database import get_engine
from tests.release.scenario import run_scenario
from tests.release.snapshot import read_snapshot

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures" / version("rennbuch")
GATEWAY_KEY = "fixture-gateway-key"


def dump_database():
    """Returns SQL that needs no psql: INSERT statements, and none of psql's own commands."""
    url = get_settings().sqlalchemy_url.set(drivername="postgresql")
    options = ["--column-inserts", "--no-owner", "--no-privileges"]
    dump = subprocess.check_output(
        ["pg_dump", *options, url.render_as_string(hide_password=False)], text=True
    )
    lines = [line for line in dump.splitlines() if line and not line.startswith(("--", "\\"))]
    return "\n".join(lines) + "\n"


async def fill_database(base_url, gateway_listener):
    """Returns the snapshot of the filled database."""
    gateway_app = create_gateway_app(GATEWAY_KEY, Ledger())
    gateway = uvicorn.Server(uvicorn.Config(gateway_app, log_level="warning"))
    gateway_task = asyncio.create_task(gateway.serve([gateway_listener]))
    create_client = partial(
        httpx2.AsyncClient, base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
    )
    try:
        await run_scenario(create_client)
        return await read_snapshot(create_client())
    finally:
        gateway.should_exit = True
        await gateway_task
        await get_engine().dispose()


def create_fixture():
    if FIXTURE_DIRECTORY.exists():
        raise SystemExit(f"{FIXTURE_DIRECTORY} exists; a released fixture never changes")
    gateway_listener = create_listener()
    gateway_url = f"http://127.0.0.1:{gateway_listener.getsockname()[1]}"
    with run_api_server(PAYMENT_GATEWAY_URL=gateway_url, PAYMENT_GATEWAY_KEY=GATEWAY_KEY) as server:
        snapshot = asyncio.run(fill_database(server.client.base_url, gateway_listener))
        shutil.copytree(get_settings().attachment_directory, FIXTURE_DIRECTORY / "attachments")
        (FIXTURE_DIRECTORY / "database.sql").write_text(dump_database(), encoding="utf-8")
    snapshot_text = json.dumps(snapshot, indent=2, ensure_ascii=False) + "\n"
    (FIXTURE_DIRECTORY / "snapshot.json").write_text(snapshot_text, encoding="utf-8")


if __name__ == "__main__":
    create_fixture()
