<resources>
    <string name="channel_messages">Сообщения</string>
    <string name="channel_incoming_calls">Входящие звонки</string>
    <string name="channel_ongoing_calls">Текущие звонки</string>
    <string name="channel_missed_calls">Пропущенные звонки</string>
    <string name="channel_connection">Фоновое соединение</string>
    <string name="connection_active">Ждём сообщений и звонков</string>
    <string name="caller_name">Твоя половинка</string>
    <string name="voice_call">Аудиозвонок</string>
    <string name="video_call">Видеозвонок</string>
</resources>
