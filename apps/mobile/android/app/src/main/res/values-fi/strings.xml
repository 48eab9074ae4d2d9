<resources>
    <string name="channel_messages">Viestit</string>
    <string name="channel_incoming_calls">Saapuvat puhelut</string>
    <string name="channel_ongoing_calls">Käynnissä olevat puhelut</string>
    <string name="channel_missed_calls">Vastaamattomat puhelut</string>
    <string name="channel_connection">Taustayhteys</string>
    <string name="connection_active">Valmiina viesteihin ja puheluihin</string>
    <string name="caller_name">Kumppanisi</string>
    <string name="voice_call">Äänipuhelu</string>
    <string name="video_call">Videopuhelu</string>
</resources>
