from core.compiled_queries import CompiledQuery, declare_parameter
from stores.models import Store
from tests.factories import StoreFactory


def compile_store_query(*columns):
    return CompiledQuery(Store.objects.filter(name=declare_parameter("name")).values(*columns))


def test_each_call_binds_its_own_arguments(db):
    first_store, second_store = StoreFactory(name="Astoria"), StoreFactory(name="Bronx")
    query = compile_store_query("id")

    results = [query.fetch_rows(name="Astoria"), query.fetch_rows(name="Bronx")]

    assert results == [[{"id": first_store.id}], [{"id": second_store.id}]]


def test_argument_with_sql_syntax_stays_text(db):
    StoreFactory(name="Astoria")
    StoreFactory(name="Moe's 100%s' OR ''='")

    rows = compile_store_query("name").fetch_rows(name="Moe's 100%s' OR ''='")

    assert rows == [{"name": "Moe's 100%s' OR ''='"}]


def test_rows_equal_those_of_the_queryset(store):
    assert compile_store_query().fetch_rows(name=store.name) == list(Store.objects.values())


def test_json_field_still_decodes_after_a_compiled_query(store):
    compile_store_query("opening_hours").fetch_rows(name=store.name)

    assert Store.objects.get().opening_hours == store.opening_hours
