import asyncio

TIMEOUT_SECONDS = 15


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.005)
