# These flows have not been run. Each one continues from the state that the previous one leaves.
flows:
  - '*'
executionOrder:
  continueOnFailure: false
  flowsOrder:
    [
      sign-in,
      pair,
      send-and-unsend,
      relaunch,
      verify-safety-code,
      subscribe-and-call,
      delete-account,
    ]
