from django.db.models import BooleanField, Func


class EqualsAny(Func):
    """`value = ANY(array)`, which is planned as an index scan. A join may scan the whole table."""

    template = "%(expressions)s)"
    arg_joiner = " = ANY("
    arity = 2
    output_field = BooleanField()
