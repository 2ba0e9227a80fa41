from typing import Any

from drf_spectacular.plumbing import get_lib_doc_excludes

from core.serializers import CamelCaseSerializer, RecordSerializer
from core.views import PublicView


def list_undocumented_classes() -> list[type]:
    """Return the base classes whose docstrings must not be inherited into the OpenAPI file."""
    library_classes = get_lib_doc_excludes()  # type: ignore[no-untyped-call]
    return [*library_classes, CamelCaseSerializer, RecordSerializer, PublicView]


def add_empty_defaults(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """State the defaults null and [], which drf-spectacular omits.

    Without a default, the app's generated types would let such a field be undefined.
    """
    for component in result["components"]["schemas"].values():
        for name, schema in component.get("properties", {}).items():
            if name in component.get("required", []):
                continue
            if schema.get("nullable"):
                schema.setdefault("default", None)
            elif schema.get("type") == "array":
                schema.setdefault("default", [])
    return result
