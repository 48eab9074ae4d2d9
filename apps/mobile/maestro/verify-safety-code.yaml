appId: app.twonook
---
- launchApp
- tapOn: Verify
- tapOn: Mark as verified
- assertVisible: Mark as not verified
- tapOn: Back
- assertVisible:
    id: composer-input
- assertNotVisible: Make sure it’s really .*
