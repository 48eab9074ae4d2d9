<resources>
    <string name="channel_messages">Zprávy</string>
    <string name="channel_incoming_calls">Příchozí hovory</string>
    <string name="channel_ongoing_calls">Probíhající hovory</string>
    <string name="channel_missed_calls">Zmeškané hovory</string>
    <string name="channel_connection">Připojení na pozadí</string>
    <string name="connection_active">Připraveno na zprávy a hovory</string>
    <string name="caller_name">Tvoje polovička</string>
    <string name="voice_call">Hlasový hovor</string>
    <string name="video_call">Videohovor</string>
</resources>
