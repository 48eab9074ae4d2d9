appId: app.twonook
---
- launchApp
- tapOn:
    id: composer-input
- inputText: Sent by mistake
- tapOn: Send
- longPressOn: .*Sent by mistake.*
- tapOn:
    id: action-unsend
- assertVisible: .*Message removed.*
- assertNotVisible: .*Sent by mistake.*
