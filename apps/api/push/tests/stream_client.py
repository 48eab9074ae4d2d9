import json

import httpx

from testing.waiting import TIMEOUT_SEC


class StreamClient:
    """Reads `GET /push/stream` as an Android phone does."""

    def __init__(self, server_url, token, last_event_id=""):
        self.last_event_id = last_event_id
        self._http = httpx.Client(base_url=server_url, timeout=TIMEOUT_SEC)
        headers = {"Authorization": f"Bearer {token}", "Last-Event-ID": last_event_id}
        request = self._http.build_request("GET", "/push/stream", headers=headers)
        self.response = self._http.send(request, stream=True)
        self.lines = filter(None, self.response.iter_lines())

    def read_event(self):
        """Return the next event, or None when the server has ended the stream."""
        for line in self.lines:
            field, _, value = line.partition(": ")
            if field == "id":
                self.last_event_id = value
            elif field == "data":
                return json.loads(value)
        return None

    def close(self):
        self._http.close()
