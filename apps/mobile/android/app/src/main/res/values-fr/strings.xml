<resources>
    <string name="channel_messages">Messages</string>
    <string name="channel_incoming_calls">Appels entrants</string>
    <string name="channel_ongoing_calls">Appels en cours</string>
    <string name="channel_missed_calls">Appels manqués</string>
    <string name="channel_connection">Connexion en arrière-plan</string>
    <string name="connection_active">Prêt pour les messages et les appels</string>
    <string name="caller_name">Ta moitié</string>
    <string name="voice_call">Appel vocal</string>
    <string name="video_call">Appel vidéo</string>
</resources>
