appId: app.twonook
---
- launchApp:
    clearState: true
    clearKeychain: true
- extendedWaitUntil:
    visible: Continue with e-mail
    timeout: 120000
- tapOn: Continue with e-mail
- assertVisible: Send code
- runScript: scripts/create-email.js
- inputText: ${output.email}
- tapOn: Send code
- assertVisible: Check your inbox.*
- runScript: scripts/read-sign-in-code.js
- inputText: ${output.signInCode}
- assertVisible: What should your partner call you.*
- inputText: Maestro
- tapOn: Continue
- assertVisible: Bring your person.*
