<resources>
    <string name="channel_messages">Beskeder</string>
    <string name="channel_incoming_calls">Indgående opkald</string>
    <string name="channel_ongoing_calls">Igangværende opkald</string>
    <string name="channel_missed_calls">Ubesvarede opkald</string>
    <string name="channel_connection">Baggrundsforbindelse</string>
    <string name="connection_active">Klar til beskeder og opkald</string>
    <string name="caller_name">Din partner</string>
    <string name="voice_call">Taleopkald</string>
    <string name="video_call">Videoopkald</string>
</resources>
