from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from core.currencies import format_money
from royalties.models import Charge, Rate, Statement


@admin.register(Rate)
class RateAdmin(admin.ModelAdmin):  # type: ignore[type-arg]  # Not subscriptable at run time.
    list_display = ("get_scope", "start_date", "end_date", "royalty_pct", "marketing_pct")
    list_filter = ("store",)
    list_select_related = ("store",)
    ordering = ("-start_date",)
    fields = ("store", "start_date", "end_date", "royalty_pct", "marketing_pct")

    @admin.display(description="Applies to", ordering="store__name")
    def get_scope(self, rate: Rate) -> str:
        return str(rate.store or "Chain default")


class ReadOnlyMixin:
    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class ChargeInline(ReadOnlyMixin, admin.TabularInline):  # type: ignore[type-arg]
    model = Charge
    fields = readonly_fields = (
        "week_start",
        "format_net_sales",
        "royalty_pct",
        "format_royalty",
        "marketing_pct",
        "format_marketing",
    )

    @admin.display(description="Net sales")
    def format_net_sales(self, charge: Charge) -> str:
        return format_money(charge.net_sales_cents, charge.statement.currency)

    @admin.display(description="Royalty")
    def format_royalty(self, charge: Charge) -> str:
        return format_money(charge.royalty_cents, charge.statement.currency)

    @admin.display(description="Marketing")
    def format_marketing(self, charge: Charge) -> str:
        return format_money(charge.marketing_cents, charge.statement.currency)


@admin.register(Statement)
class StatementAdmin(ReadOnlyMixin, admin.ModelAdmin):  # type: ignore[type-arg]
    fields = ("week_start", "store", "format_total", "currency", "issued_at")
    list_display = ("week_start", "store", "format_total", "currency")
    list_filter = ("store",)
    date_hierarchy = "week_start"
    ordering = ("-week_start", "store__name")
    inlines = (ChargeInline,)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Statement]:
        return super().get_queryset(request).prefetch_related("charges")

    @admin.display(description="Total due")
    def format_total(self, statement: Statement) -> str:
        return format_money(statement.total_cents, statement.currency)
