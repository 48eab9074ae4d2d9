<resources>
    <string name="channel_messages">Повідомлення</string>
    <string name="channel_incoming_calls">Вхідні дзвінки</string>
    <string name="channel_ongoing_calls">Поточні дзвінки</string>
    <string name="channel_missed_calls">Пропущені дзвінки</string>
    <string name="channel_connection">Фонове з’єднання</string>
    <string name="connection_active">Чекаємо на повідомлення та дзвінки</string>
    <string name="caller_name">Твоя половинка</string>
    <string name="voice_call">Аудіодзвінок</string>
    <string name="video_call">Відеодзвінок</string>
</resources>
