import asyncio
from uuid import uuid4

import pytest
from django.utils.module_loading import import_string

from config import settings as production
from sync.notifications import get_group_name
from tests.concurrency import TIMEOUT_SECONDS

pytestmark = pytest.mark.skipif(not production.REDIS_URL, reason="REDIS_URL is not set")


@pytest.fixture
async def layer():
    layer_settings = production.CHANNEL_LAYERS["default"]
    channel_layer = import_string(layer_settings["BACKEND"])(**layer_settings["CONFIG"])
    yield channel_layer
    await channel_layer.flush()


async def test_400_sockets_can_unsubscribe_at_once(layer):
    channel_name = await layer.new_channel()
    group_names = [get_group_name(uuid4()) for _ in range(400)]
    await asyncio.gather(*(layer.group_add(name, channel_name) for name in group_names))

    results = await asyncio.gather(
        *(layer.group_discard(name, channel_name) for name in group_names),
        return_exceptions=True,
    )

    assert results == [None] * 400


async def test_receive_ends_when_cancelled_at_any_step(layer):
    """A consumer awaits its cancelled receive task, and uvicorn's shutdown awaits the consumer."""
    for step_count in range(100):
        receive_task = asyncio.create_task(layer.receive(await layer.new_channel()))
        for _ in range(step_count):
            await asyncio.sleep(0)

        receive_task.cancel()

        # If the first cancellation is lost, the timeout cancels again and raises TimeoutError.
        with pytest.raises(asyncio.CancelledError):
            await asyncio.wait_for(receive_task, TIMEOUT_SECONDS)
