import asyncio

from sqlalchemy import func, select, text

from rennbuch.outbox.models import OutboxJob
from rennbuch.outbox.service import enqueue_job


def get_worker():
    # worker.py reads the settings on import, so it has to follow pytest_configure.
    from rennbuch.worker import app

    return app


async def run_task(name):
    result = await asyncio.to_thread(get_worker().tasks[name].apply)
    return result.state


async def test_every_scheduled_task_succeeds_on_an_empty_database(clean_database, settings):
    states = {name: await run_task(name) for name in get_worker().conf.beat_schedule}

    assert set(states.values()) == {"SUCCESS"}, states


async def test_sweep_task_runs_a_committed_job(session):
    enqueue_job(session, "attachments.remove_files", {"storagePaths": []})
    await session.commit()

    await run_task("rennbuch.outbox.tasks.sweep_outbox")

    assert await session.scalar(select(func.count(OutboxJob.id))) == 0


async def test_only_consumed_broker_messages_are_deleted(session):
    with get_worker().connection_for_write() as connection, connection.SimpleQueue("test") as queue:
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait().ack()

    await run_task("rennbuch.outbox.tasks.delete_consumed_broker_messages")

    assert list(await session.scalars(text("SELECT visible FROM kombu_message"))) == [True]
