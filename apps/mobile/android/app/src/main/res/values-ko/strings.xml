<resources>
    <string name="channel_messages">메시지</string>
    <string name="channel_incoming_calls">수신 통화</string>
    <string name="channel_ongoing_calls">진행 중인 통화</string>
    <string name="channel_missed_calls">부재중 통화</string>
    <string name="channel_connection">백그라운드 연결</string>
    <string name="connection_active">메시지와 전화를 받을 수 있어요</string>
    <string name="caller_name">내 연인</string>
    <string name="voice_call">음성 통화</string>
    <string name="video_call">영상 통화</string>
</resources>
