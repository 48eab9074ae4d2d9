#!/bin/sh
# An Xcode build phase. Fails a release build whose URL settings are missing or not HTTPS.
[ "$CONFIGURATION" = Debug ] && exit 0

exit_status=0
for setting_name in TWONOOK_API_URL TWONOOK_TERMS_URL TWONOOK_PRIVACY_URL; do
  if ! printenv "$setting_name" | grep -Eq '^https://[^[:space:]/]+[^[:space:]]*$'; then
    echo "error: $setting_name must be an HTTPS URL. See docs/release.md." >&2
    exit_status=1
  fi
done
exit $exit_status
