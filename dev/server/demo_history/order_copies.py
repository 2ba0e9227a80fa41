"""Copies orders inside PostgreSQL, which is many times faster than inserting them from Python."""

from itertools import groupby
from uuid import uuid4

from django.db import connection, models

from demo_history.sales import Sale
from orders.models import Order, OrderEvent, OrderLine, Payment
from sync.models import StoreRevision

CREATE_PLAN_TABLE = """
    CREATE TEMPORARY TABLE plan (
        id uuid, template_id uuid, time_offset interval, date date, number int, revision bigint,
        replaced_line_id uuid, item_id uuid, item_name text
    ) ON COMMIT DROP
"""
ORDER_EXPRESSIONS = {"id": "plan.id", "number": "plan.number", "revision": "plan.revision"}
CHILD_EXPRESSIONS = {"id": "gen_random_uuid()", "order_id": "plan.id"}
IF_REPLACED = "CASE WHEN source.id = plan.replaced_line_id THEN {} ELSE {} END"
LINE_EXPRESSIONS = CHILD_EXPRESSIONS | {
    "item_id": IF_REPLACED.format("plan.item_id", "source.item_id"),
    "name_snapshot": IF_REPLACED.format("plan.item_name", "source.name_snapshot"),
}


def insert_orders(sales: list[Sale], store_revision: StoreRevision) -> None:
    """Insert `sales`, which are in time order, with their lines, payments and events."""
    with connection.cursor() as cursor:
        cursor.execute(CREATE_PLAN_TABLE)
        with cursor.copy("COPY plan FROM STDIN") as copy:
            for date, day_sales in groupby(sales, key=lambda sale: sale.created_at.date()):
                for number, sale in enumerate(day_sales, start=1):
                    order = sale.template.order
                    copy.write_row(
                        (
                            *(uuid4(), order.id, sale.created_at - order.created_at),
                            *(date, number, store_revision.allocate()),
                            *(sale.replaced_line_id, sale.bagel.id, sale.bagel.name),
                        )
                    )
        cursor.execute(_build_copy_statement(Order, "id", ORDER_EXPRESSIONS))
        cursor.execute(_build_copy_statement(OrderLine, "order_id", LINE_EXPRESSIONS))
        cursor.execute(_build_copy_statement(Payment, "order_id", CHILD_EXPRESSIONS))
        cursor.execute(_build_copy_statement(OrderEvent, "order_id", CHILD_EXPRESSIONS))


def _build_copy_statement(
    model: type[models.Model], order_column: str, column_expressions: dict[str, str]
) -> str:
    table = model._meta.db_table
    expressions = {
        field.attname: _build_default_expression(field) for field in model._meta.fields
    } | column_expressions
    # Without fresh statistics, the planner would treat the table as nearly empty.
    return f"""
        INSERT INTO {table} ({", ".join(map(connection.ops.quote_name, expressions))})
        SELECT {", ".join(expressions.values())}
        FROM plan JOIN {table} source ON source.{order_column} = plan.template_id;
        ANALYZE {table}
    """


def _build_default_expression(field: "models.Field[object, object]") -> str:
    if isinstance(field, models.DateTimeField):
        return f"source.{field.attname} + plan.time_offset"
    return "plan.date" if isinstance(field, models.DateField) else f"source.{field.attname}"
