"""Access to nested JSON values by a dotted path, such as `lines.0.itemId`."""

from copy import deepcopy
from functools import reduce
from operator import getitem


def _parse_path(path):
    return [int(key) if key.isdigit() else key for key in path.split(".")]


def get_value(document, path):
    return reduce(getitem, _parse_path(path), document)


def replace_value(document, path, value):
    """Return a copy of `document` with `value` at `path`."""
    *parent_keys, key = _parse_path(path)
    result = deepcopy(document)
    reduce(getitem, parent_keys, result)[key] = value
    return result


def list_paths(document):
    """Yield the path of every value in `document`, visiting only the first element of a list."""
    if isinstance(document, list):
        document = dict(enumerate(document[:1]))
    if isinstance(document, dict):
        for key, value in document.items():
            yield str(key)
            yield from (f"{key}.{path}" for path in list_paths(value))
