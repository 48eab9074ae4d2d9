import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django.setup(set_prefix=False)

from config.application import create_application  # noqa: E402 - it imports models

application = create_application()
