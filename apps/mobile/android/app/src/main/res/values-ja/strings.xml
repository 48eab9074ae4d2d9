<resources>
    <string name="channel_messages">メッセージ</string>
    <string name="channel_incoming_calls">着信</string>
    <string name="channel_ongoing_calls">通話中</string>
    <string name="channel_missed_calls">不在着信</string>
    <string name="channel_connection">バックグラウンド接続</string>
    <string name="connection_active">メッセージと着信を受け取れます</string>
    <string name="caller_name">パートナー</string>
    <string name="voice_call">音声通話</string>
    <string name="video_call">ビデオ通話</string>
</resources>
