<resources>
    <string name="channel_messages">Messaggi</string>
    <string name="channel_incoming_calls">Chiamate in arrivo</string>
    <string name="channel_ongoing_calls">Chiamate in corso</string>
    <string name="channel_missed_calls">Chiamate perse</string>
    <string name="channel_connection">Connessione in background</string>
    <string name="connection_active">Tutto pronto per messaggi e chiamate</string>
    <string name="caller_name">La tua metà</string>
    <string name="voice_call">Chiamata vocale</string>
    <string name="video_call">Videochiamata</string>
</resources>
