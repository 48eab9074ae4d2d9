<resources>
    <string name="channel_messages">Meddelanden</string>
    <string name="channel_incoming_calls">Inkommande samtal</string>
    <string name="channel_ongoing_calls">Pågående samtal</string>
    <string name="channel_missed_calls">Missade samtal</string>
    <string name="channel_connection">Bakgrundsanslutning</string>
    <string name="connection_active">Redo för meddelanden och samtal</string>
    <string name="caller_name">Din partner</string>
    <string name="voice_call">Röstsamtal</string>
    <string name="video_call">Videosamtal</string>
</resources>
