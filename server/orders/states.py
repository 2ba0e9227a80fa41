from orders.models import OrderState
from sync.changes import Record

_STATE_RANKS = {state: rank for rank, state in enumerate(OrderState.values)}


def get_state_rank(state: str) -> int:
    return _STATE_RANKS[state]


def get_furthest_state(events: list[Record]) -> str:
    reached_states: list[str] = [event["to_state"] for event in events]
    return max(reached_states, key=get_state_rank, default=OrderState.OPEN)
