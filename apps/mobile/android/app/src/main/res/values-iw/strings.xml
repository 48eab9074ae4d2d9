<resources>
    <string name="channel_messages">הודעות</string>
    <string name="channel_incoming_calls">שיחות נכנסות</string>
    <string name="channel_ongoing_calls">שיחות פעילות</string>
    <string name="channel_missed_calls">שיחות שלא נענו</string>
    <string name="channel_connection">חיבור ברקע</string>
    <string name="connection_active">אפשר לקבל הודעות ושיחות</string>
    <string name="caller_name">החצי השני שלך</string>
    <string name="voice_call">שיחה קולית</string>
    <string name="video_call">שיחת וידאו</string>
</resources>
