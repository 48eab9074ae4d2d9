<resources>
    <string name="channel_messages">訊息</string>
    <string name="channel_incoming_calls">來電</string>
    <string name="channel_ongoing_calls">進行中的通話</string>
    <string name="channel_missed_calls">未接來電</string>
    <string name="channel_connection">背景連線</string>
    <string name="connection_active">隨時接收訊息和來電</string>
    <string name="caller_name">你的另一半</string>
    <string name="voice_call">語音通話</string>
    <string name="video_call">視訊通話</string>
</resources>
