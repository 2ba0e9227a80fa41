from datetime import datetime

from forecasts.movements import Movement, MovementKind


def list_stockouts(movements: list[Movement]) -> list[tuple[datetime, datetime | None]]:
    """Return the periods in which stock had run out, from one item's `movements` of one day.

    A period that lasts until the day's end has None as its end. A sale at an on-hand of 0 shows
    that the item was still there, as after a miscount, so the period restarts at that sale.
    """
    stockouts: list[tuple[datetime, datetime | None]] = []
    on_hand = 0
    start = None
    for movement in movements:
        previous_on_hand, on_hand = on_hand, _apply_movement(on_hand, movement)
        if previous_on_hand and not on_hand:
            start = movement.at
        elif start and on_hand:
            stockouts.append((start, movement.at))
            start = None
        elif start and movement.kind is MovementKind.SALE:
            start = movement.at
    return [*stockouts, (start, None)] if start else stockouts


def _apply_movement(on_hand: int, movement: Movement) -> int:
    if movement.kind is MovementKind.COUNT:
        return movement.qty
    if movement.kind is MovementKind.BAKE:
        return on_hand + movement.qty
    return max(0, on_hand - movement.qty)
