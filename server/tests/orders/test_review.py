import pytest

from tests.builders import (
    LATER_TIMESTAMP,
    TIMESTAMP,
    build_order_line,
    edit_order,
    generate_id,
    pay_order,
    transition_order,
)
from tests.clients import pull_records
from tests.marks import in_either_order
from tests.order_builders import (
    add_payment,
    build_discounted_order,
    build_order_of_871,
    build_refunded_lines,
)


@pytest.fixture(autouse=True)
def start_at_a_fixed_time(set_server_time):
    set_server_time(TIMESTAMP)


@pytest.fixture
def overpaid(save_order):
    original = build_order_of_871()
    return save_order(pay_order(original), pay_order(original))


@pytest.fixture
def over_refunded(save_order, add_refund):
    paid = pay_order(build_order_of_871())
    return save_order(add_refund(paid, 871), add_refund(paid, 871))


@pytest.fixture
def doubtful_approval(save_order, add_refund, cashier):
    return save_order(add_refund(pay_order(build_order_of_871()), 871, approvedById=cashier.id))


@pytest.fixture
def discarded_lines(save_order):
    original = build_order_of_871()
    edited = edit_order(original, lines=[build_order_line()], editIds=[generate_id()])
    return save_order(pay_order(original), edited)


@pytest.mark.parametrize(
    "flag", ["overpaid", "over_refunded", "doubtful_approval", "discarded_lines"]
)
def test_conflict_raises_only_its_own_flag(request, db, flag):
    assert request.getfixturevalue(flag)["reviewFlags"] == [flag]


@pytest.mark.parametrize("flag", ["over_refunded", "doubtful_approval", "discarded_lines"])
def test_flag_that_a_manager_reviewed_stays_cleared(request, save_order, review_order, flag):
    reviewed = save_order(review_order(request.getfixturevalue(flag)))

    assert reviewed["reviewFlags"] == []
    assert save_order(reviewed)["reviewFlags"] == []


def test_returning_the_excess_clears_overpaid(save_order, overpaid, add_refund):
    order = save_order(add_refund(overpaid, 871, kind="reversal"))

    assert (order["state"], order["reviewFlags"]) == ("paid", [])


def test_review_does_not_clear_overpaid(save_order, overpaid, review_order):
    assert save_order(review_order(overpaid))["reviewFlags"] == ["overpaid"]


def test_sale_refund_does_not_clear_overpaid(save_order, overpaid, add_refund):
    lines = build_refunded_lines(overpaid, qty=2)

    assert save_order(add_refund(overpaid, 871, lines=lines))["reviewFlags"] == ["overpaid"]


@pytest.mark.parametrize(("collected_cents", "expected_flags"), [(871, []), (872, ["overpaid"])])
def test_collecting_a_duplicate_refund_is_no_overpayment(
    save_order, add_refund, review_order, collected_cents, expected_flags
):
    paid = pay_order(build_order_of_871())
    lines = build_refunded_lines(paid, qty=2)
    order = save_order(add_refund(paid, 871, lines=lines), add_refund(paid, 871, lines=lines))

    order = save_order(review_order(add_payment(order, collected_cents)))

    assert order["reviewFlags"] == expected_flags


def test_part_payment_of_a_voided_order_is_overpaid(save_order):
    original = build_order_of_871()

    order = save_order(add_payment(original, 400), transition_order(original, "voided"))

    assert (order["state"], order["reviewFlags"]) == ("voided", ["overpaid"])


@in_either_order
def test_split_completed_after_a_part_was_returned_is_flagged(save_order, add_refund, arrange):
    part_paid = add_payment(build_order_of_871(), 400)
    versions = [add_refund(part_paid, 400, kind="reversal"), pay_order(part_paid, amountCents=471)]

    assert save_order(*arrange(versions))["reviewFlags"] == ["over_refunded"]


def test_cashier_cannot_review(save_order, over_refunded, review_order, cashier):
    order = save_order(review_order(over_refunded) | {"reviewedById": cashier.id})

    assert (order["reviewFlags"], order["reviewedAt"]) == (["over_refunded"], None)


def test_review_does_not_clear_a_flag_raised_after_it(
    save_order, over_refunded, review_order, set_server_time
):
    offline_review = review_order(over_refunded)
    set_server_time(LATER_TIMESTAMP)
    save_order(edit_order(over_refunded, lines=[build_order_line()], editIds=[generate_id()]))

    assert save_order(offline_review)["reviewFlags"] == ["discarded_lines", "over_refunded"]


def test_review_of_a_copy_that_lacks_a_refund_clears_nothing(
    save_order, doubtful_approval, add_refund, review_order, set_server_time
):
    save_order(add_refund(doubtful_approval, 871))
    set_server_time(LATER_TIMESTAMP)

    order = save_order(review_order(doubtful_approval))

    assert order["reviewFlags"] == ["doubtful_approval", "over_refunded"]


def test_refund_after_a_review_raises_the_flag_again(
    save_order, over_refunded, review_order, add_refund
):
    reviewed = save_order(review_order(over_refunded))

    assert save_order(add_refund(reviewed, 100))["reviewFlags"] == ["over_refunded"]


def test_custom_discount_without_approval_is_flagged(save_order):
    order = save_order(build_discounted_order(presetId=None))

    assert order["reviewFlags"] == ["doubtful_approval"]


def test_preset_and_approved_discounts_are_not_flagged(save_order, manager):
    approved = build_discounted_order(presetId=None, approvedById=manager.id)

    assert save_order(approved)["reviewFlags"] == []
    assert save_order(build_discounted_order())["reviewFlags"] == []


def test_first_pull_has_an_old_flagged_order(device_client, over_refunded, set_server_time):
    set_server_time("2026-03-01T13:00:00.000Z")

    assert pull_records(device_client, "order") == [over_refunded]
