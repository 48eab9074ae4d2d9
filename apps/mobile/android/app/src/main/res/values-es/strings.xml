<resources>
    <string name="channel_messages">Mensajes</string>
    <string name="channel_incoming_calls">Llamadas entrantes</string>
    <string name="channel_ongoing_calls">Llamadas en curso</string>
    <string name="channel_missed_calls">Llamadas perdidas</string>
    <string name="channel_connection">Conexión en segundo plano</string>
    <string name="connection_active">Todo listo para mensajes y llamadas</string>
    <string name="caller_name">Tu pareja</string>
    <string name="voice_call">Llamada de voz</string>
    <string name="video_call">Videollamada</string>
</resources>
