<resources>
    <string name="channel_messages">Μηνύματα</string>
    <string name="channel_incoming_calls">Εισερχόμενες κλήσεις</string>
    <string name="channel_ongoing_calls">Κλήσεις σε εξέλιξη</string>
    <string name="channel_missed_calls">Αναπάντητες κλήσεις</string>
    <string name="channel_connection">Σύνδεση στο παρασκήνιο</string>
    <string name="connection_active">Έτοιμο για μηνύματα και κλήσεις</string>
    <string name="caller_name">Το ταίρι σου</string>
    <string name="voice_call">Φωνητική κλήση</string>
    <string name="video_call">Βιντεοκλήση</string>
</resources>
