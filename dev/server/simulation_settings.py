"""Settings for the scratch server of `npm run simulate:sync`."""

import dev_settings
from config import settings as production
from dev_settings import *  # noqa: F403

MIDDLEWARE = [*dev_settings.MIDDLEWARE, "simulation_middleware.SimulationMiddleware"]

# The simulation causes 4xx responses on purpose, and Django logs each as a warning.
LOGGING = {**production.LOGGING, "loggers": {"django.request": {"level": "ERROR"}}}
