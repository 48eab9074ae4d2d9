<resources>
    <string name="channel_messages">Mensagens</string>
    <string name="channel_incoming_calls">Ligações recebidas</string>
    <string name="channel_ongoing_calls">Ligações em andamento</string>
    <string name="channel_missed_calls">Ligações perdidas</string>
    <string name="channel_connection">Conexão em segundo plano</string>
    <string name="connection_active">Tudo pronto para mensagens e ligações</string>
    <string name="caller_name">Seu par</string>
    <string name="voice_call">Ligação de voz</string>
    <string name="video_call">Ligação de vídeo</string>
</resources>
