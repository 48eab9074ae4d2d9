from envelopes import payloads

SOCKET_PAYLOADS = [
    payloads.SendRequest,
    payloads.SendResponse,
    payloads.UnsendRequest,
    payloads.SyncRequest,
    payloads.SyncResponse,
    payloads.NewEnvelopesEvent,
]
