/* global http, json, output */
const inboxUrl = `http://localhost:8000/dev/inbox?email=${encodeURIComponent(output.email)}`;
output.signInCode = json(http.get(inboxUrl).body).code;
