from collections.abc import Iterable
from uuid import UUID

from django.db.models import BooleanField, F, Func

from core.compiled_queries import declare_parameter


class EqualsAny(Func):
    """`value = ANY(array)`, which is planned as an index scan. A join may scan the whole table."""

    template = "%(expressions)s)"
    arg_joiner = " = ANY("
    arity = 2
    output_field = BooleanField()


def build_id_filter(column: str, parameter_name: str) -> EqualsAny:
    """Match the rows whose `column` is in a parameter that `format_id_array` has formatted."""
    return EqualsAny(F(column), declare_parameter(parameter_name))


def format_id_array(ids: Iterable[UUID]) -> str:
    return "{" + ",".join(map(str, ids)) + "}"
