import gc
import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django.setup(set_prefix=False)

from config.application import create_application  # noqa: E402 - it imports models

application = create_application()

# The default threshold of 700 allocations makes the collector trace every request in flight several
# times. Frozen start-up objects are never traced again.
gc.freeze()
gc.set_threshold(20_000)
