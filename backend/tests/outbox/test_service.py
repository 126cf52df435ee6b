import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select, text

from rennbuch.clock import get_current_time
from rennbuch.database import open_session
from rennbuch.outbox import service
from rennbuch.outbox.models import OutboxJob
from rennbuch.outbox.service import MAX_ATTEMPT_COUNT, enqueue_job, job_handlers, run_due_jobs


@pytest.fixture
def handled_payloads(monkeypatch):
    payloads = []

    async def record_payload(session, payload):
        await asyncio.sleep(0)
        payloads.append(payload)

    async def write_then_fail(session, payload):
        enqueue_job(session, "record", {"isPartialWrite": True})
        await session.flush()
        await session.execute(text("SELECT 1 / 0"))

    monkeypatch.setitem(job_handlers, "record", record_payload)
    monkeypatch.setitem(job_handlers, "fail", write_then_fail)
    return payloads


async def run_worker():
    async with open_session() as session:
        await run_due_jobs(session)


async def test_concurrent_workers_run_each_job_once(session, handled_payloads):
    for index in range(12):
        enqueue_job(session, "record", {"index": index})
    await session.commit()

    await asyncio.gather(run_worker(), run_worker(), run_worker())

    assert sorted(payload["index"] for payload in handled_payloads) == list(range(12))
    assert await session.scalar(select(func.count(OutboxJob.id))) == 0


async def test_failed_job_is_rolled_back_and_does_not_block_the_next(session, handled_payloads):
    enqueue_job(session, "fail", {})
    enqueue_job(session, "record", {})

    await run_due_jobs(session)

    assert handled_payloads == [{}]


async def test_failed_job_is_retried_later(session, handled_payloads):
    enqueue_job(session, "fail", {})

    await run_due_jobs(session)

    job = await session.scalar(select(OutboxJob))
    assert job.attempt_count == 1
    assert job.next_attempt_at > get_current_time()


async def test_job_is_kept_with_its_error_after_the_last_attempt(session, handled_payloads):
    session.add(OutboxJob(name="fail", payload={}, attempt_count=MAX_ATTEMPT_COUNT - 1))

    await run_due_jobs(session)

    job = await session.scalar(select(OutboxJob))
    assert job.next_attempt_at is None
    assert "division by zero" in job.last_error


async def test_run_ends_at_a_failure_after_its_time_limit(session, handled_payloads, monkeypatch):
    monkeypatch.setattr(service, "FAILING_RUN_TIME_LIMIT", timedelta(0))
    enqueue_job(session, "fail", {})
    enqueue_job(session, "fail", {})

    await run_due_jobs(session)

    assert await session.scalar(select(func.sum(OutboxJob.attempt_count))) == 1
