from config import base_settings
from dev.settings import *  # noqa: F403

# Tests run against the production throttle rates.
REST_FRAMEWORK = base_settings.REST_FRAMEWORK
CELERY_TASK_EAGER_PROPAGATES = True
