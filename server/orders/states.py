from orders.models import OrderState

_STATE_RANKS = {state: rank for rank, state in enumerate(OrderState.values)}


def get_state_rank(state: str) -> int:
    return _STATE_RANKS[state]
