import pytest

in_either_order = pytest.mark.parametrize("arrange", [list, reversed])
