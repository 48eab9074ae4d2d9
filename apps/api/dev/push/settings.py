"""Development overrides for the push app."""

from config.settings import push

# With an APNs key in the environment, a development server reaches real iPhones.
APNS_CLIENT = push.APNS_CLIENT if push.APNS_PRIVATE_KEY else "dev.push.apns.LoggingApnsClient"
