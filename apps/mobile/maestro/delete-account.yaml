appId: app.twonook
---
- launchApp
- tapOn: More options
- tapOn: Settings
- scrollUntilVisible:
    element: Delete account
- tapOn: Delete account
- tapOn: Delete my account
- assertVisible: Continue with e-mail
