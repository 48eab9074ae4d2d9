<resources>
    <string name="channel_messages">Tin nhắn</string>
    <string name="channel_incoming_calls">Cuộc gọi đến</string>
    <string name="channel_ongoing_calls">Cuộc gọi đang diễn ra</string>
    <string name="channel_missed_calls">Cuộc gọi nhỡ</string>
    <string name="channel_connection">Kết nối trong nền</string>
    <string name="connection_active">Sẵn sàng nhận tin nhắn và cuộc gọi</string>
    <string name="caller_name">Người ấy</string>
    <string name="voice_call">Cuộc gọi thoại</string>
    <string name="video_call">Cuộc gọi video</string>
</resources>
