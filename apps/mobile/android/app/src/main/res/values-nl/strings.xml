<resources>
    <string name="channel_messages">Berichten</string>
    <string name="channel_incoming_calls">Inkomende oproepen</string>
    <string name="channel_ongoing_calls">Actieve oproepen</string>
    <string name="channel_missed_calls">Gemiste oproepen</string>
    <string name="channel_connection">Achtergrondverbinding</string>
    <string name="connection_active">Klaar voor berichten en oproepen</string>
    <string name="caller_name">Je partner</string>
    <string name="voice_call">Spraakoproep</string>
    <string name="video_call">Video-oproep</string>
</resources>
