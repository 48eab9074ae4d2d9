from uuid import uuid4


def start_call(user, pair, **overrides):
    body = {"id": uuid4(), "pairId": pair.id, "kind": "voice"} | overrides
    return user.client.post("/calls", body, format="json")


def answer_call(user, call_id):
    return user.client.post(f"/calls/{call_id}/answer")


def end_call(user, call_id, reason):
    return user.client.post(f"/calls/{call_id}/end", {"reason": reason}, format="json")
