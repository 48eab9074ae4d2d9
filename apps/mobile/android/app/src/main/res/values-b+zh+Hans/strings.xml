<resources>
    <string name="channel_messages">消息</string>
    <string name="channel_incoming_calls">来电</string>
    <string name="channel_ongoing_calls">进行中的通话</string>
    <string name="channel_missed_calls">未接来电</string>
    <string name="channel_connection">后台连接</string>
    <string name="connection_active">随时接收消息和来电</string>
    <string name="caller_name">你的另一半</string>
    <string name="voice_call">语音通话</string>
    <string name="video_call">视频通话</string>
</resources>
