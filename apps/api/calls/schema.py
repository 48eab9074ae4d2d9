from calls.serializers import CallChangedEventSerializer

SOCKET_PAYLOADS = [CallChangedEventSerializer]
