module.exports = {
  dependencies: {
    // CallKeep's Android module needs the READ_PHONE_NUMBERS permission and cannot ring before
    // JavaScript has started. Android uses the ConnectionService in app.twonook.calls instead.
    'react-native-callkeep': { platforms: { android: null } },
  },
};
