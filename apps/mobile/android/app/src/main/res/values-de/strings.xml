<resources>
    <string name="channel_messages">Nachrichten</string>
    <string name="channel_incoming_calls">Eingehende Anrufe</string>
    <string name="channel_ongoing_calls">Laufende Anrufe</string>
    <string name="channel_missed_calls">Verpasste Anrufe</string>
    <string name="channel_connection">Hintergrundverbindung</string>
    <string name="connection_active">Bereit für Nachrichten und Anrufe</string>
    <string name="caller_name">Dein Lieblingsmensch</string>
    <string name="voice_call">Sprachanruf</string>
    <string name="video_call">Videoanruf</string>
</resources>
