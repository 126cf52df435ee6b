"""The Celery entry point: `celery --app rennbuch.worker worker --beat`."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from celery import Celery
from celery.beat import PersistentScheduler, ScheduleEntry
from kombu import Producer
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.config import get_settings
from rennbuch.database import run_with_session

PeriodicTask = Callable[[AsyncSession], Awaitable[None]]

MIN_TASK_EXPIRY = timedelta(seconds=30)
TASK_PACKAGES = (
    "accounts",
    "attachments",
    "bookings",
    "catalog",
    "mail",
    "orders",
    "outbox",
    "rate_limits",
)


def get_broker_url() -> str:
    settings = get_settings()
    if settings.celery_broker_url:
        return settings.celery_broker_url.get_secret_value()
    return f"sqla+{settings.sqlalchemy_url.render_as_string(hide_password=False)}"


class ReconnectingScheduler(PersistentScheduler):
    """Opens a connection for each task. The cached one fails after a PostgreSQL restart."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, self.app.amqp.Producer(connection, auto_declare=False))


app = Celery(
    "rennbuch",
    broker=get_broker_url(),
    include=["rennbuch.models", *(f"rennbuch.{package}.tasks" for package in TASK_PACKAGES)],
)
app.conf.update(
    task_ignore_result=True,
    worker_enable_remote_control=False,
    beat_scheduler=f"{__name__}:ReconnectingScheduler",
)


def register_periodic_task(interval: timedelta) -> Callable[[PeriodicTask], PeriodicTask]:
    """Makes an async function a Celery task that runs every `interval` with its own session."""

    def register_task(operation: PeriodicTask) -> PeriodicTask:
        name = f"{operation.__module__}.{operation.__name__}"

        @app.task(name=name)
        def run_task() -> None:
            run_with_session(operation)

        # Expiry keeps a stopped worker from returning to a backlog of identical runs.
        app.conf.beat_schedule[name] = {
            "task": name,
            "schedule": interval,
            "options": {"expires": max(interval, MIN_TASK_EXPIRY).total_seconds()},
        }
        return operation

    return register_task
