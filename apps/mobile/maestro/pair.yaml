appId: app.twonook
---
- launchApp
- tapOn: Enter code
- inputText: ${PAIRING_CODE}
- tapOn:
    text: Pair
    optional: true
- assertVisible: Just the two of you.*
- assertVisible: Make sure it’s really .*
