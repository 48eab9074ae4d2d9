appId: app.twonook
---
- launchApp
- tapOn:
    id: composer-input
- inputText: Good morning
- tapOn: Send
- inputText: An unfinished draft
- pressKey: Home
- launchApp
- assertVisible: .*Good morning.*
- assertVisible: .*An unfinished draft.*
