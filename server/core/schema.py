from drf_spectacular.plumbing import get_lib_doc_excludes

from core.serializers import CamelCaseSerializer, RecordSerializer
from core.views import PublicView


def list_undocumented_classes() -> list[type]:
    """Return the base classes whose docstrings must not be inherited into the OpenAPI file."""
    library_classes = get_lib_doc_excludes()  # type: ignore[no-untyped-call]
    return [*library_classes, CamelCaseSerializer, RecordSerializer, PublicView]
