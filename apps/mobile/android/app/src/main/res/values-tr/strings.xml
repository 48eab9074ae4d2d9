<resources>
    <string name="channel_messages">Mesajlar</string>
    <string name="channel_incoming_calls">Gelen aramalar</string>
    <string name="channel_ongoing_calls">Devam eden aramalar</string>
    <string name="channel_missed_calls">Cevapsız aramalar</string>
    <string name="channel_connection">Arka plan bağlantısı</string>
    <string name="connection_active">Mesajlar ve aramalar için hazır</string>
    <string name="caller_name">Partnerin</string>
    <string name="voice_call">Sesli arama</string>
    <string name="video_call">Görüntülü arama</string>
</resources>
