<resources>
    <string name="channel_messages">Wiadomości</string>
    <string name="channel_incoming_calls">Połączenia przychodzące</string>
    <string name="channel_ongoing_calls">Trwające połączenia</string>
    <string name="channel_missed_calls">Nieodebrane połączenia</string>
    <string name="channel_connection">Łączność w tle</string>
    <string name="connection_active">Czeka na wiadomości i połączenia</string>
    <string name="caller_name">Twoja druga połówka</string>
    <string name="voice_call">Połączenie głosowe</string>
    <string name="video_call">Połączenie wideo</string>
</resources>
