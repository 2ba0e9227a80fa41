import asyncio
from uuid import uuid4

import pytest

from config import settings as production
from core.redis_backends import TimeLimitedChannelLayer
from sync.revisions import get_group_name


@pytest.mark.skipif(not production.REDIS_URL, reason="REDIS_URL is not set")
async def test_400_sockets_can_unsubscribe_at_once():
    layer = TimeLimitedChannelLayer(**production.CHANNEL_LAYERS["default"]["CONFIG"])

    results = await asyncio.gather(
        *(layer.group_discard(get_group_name(uuid4()), "socket") for _ in range(400)),
        return_exceptions=True,
    )
    await layer.close_pools()

    assert results == [None] * 400
