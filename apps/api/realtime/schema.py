from realtime.serializers import PairChangedEventSerializer, PresenceEventSerializer

SOCKET_PAYLOADS = [PairChangedEventSerializer, PresenceEventSerializer]
