from dev.seed.garages import SAMPLE_GARAGES, seed_garages


async def test_seeding_twice_gives_each_sample_garage_once_with_slots(session, anonymous_client):
    await seed_garages(session)
    await seed_garages(session)
    await session.commit()

    garages = (await anonymous_client.get("/garages")).json()
    assert [bool(garage["slots"]) for garage in garages] == [True] * len(SAMPLE_GARAGES)
