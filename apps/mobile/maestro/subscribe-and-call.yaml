appId: app.twonook
---
- launchApp
- tapOn: Voice call, needs a subscription
- assertVisible: Hear their voice.*
- tapOn: Start free month
# The iOS simulator ends every CallKit call at once.
- runFlow:
    when:
      platform: Android
    commands:
      - assertVisible: Calling…|Ringing…
      - tapOn: End
- assertVisible: Voice call
