import os

import hypothesis
import schemathesis
from django.conf import settings
from django.core.wsgi import get_wsgi_application

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))

CONFIG = schemathesis.Config.from_dict(
    {
        "seed": SEED,
        "generation": {
            "max-examples": EXAMPLE_COUNT,
            "database": "none",
            "with-security-parameters": False,
        },
        # This phase tries the boundary values of every field, which takes minutes.
        "phases": {"coverage": {"enabled": "FUZZ_EXAMPLE_COUNT" in os.environ}},
    }
)

apply_fuzz_settings = hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=CONFIG)
schema.app = get_wsgi_application()


def build_case_strategy(operation):
    return hypothesis.strategies.one_of(
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )


def build_component_operation(component_name):
    """Return an operation whose body is one component, such as one member of a union."""
    content = {"application/json": {"schema": {"$ref": f"#/components/schemas/{component_name}"}}}
    operation = {"requestBody": {"required": True, "content": content}, "responses": {}}
    document = schema.raw_schema | {"paths": {"/": {"post": operation}}}
    return schemathesis.openapi.from_dict(document, config=CONFIG)["/"]["POST"]
