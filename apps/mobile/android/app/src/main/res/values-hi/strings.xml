<resources>
    <string name="channel_messages">मैसेज</string>
    <string name="channel_incoming_calls">आने वाली कॉल</string>
    <string name="channel_ongoing_calls">चल रही कॉल</string>
    <string name="channel_missed_calls">मिस्ड कॉल</string>
    <string name="channel_connection">बैकग्राउंड कनेक्शन</string>
    <string name="connection_active">मैसेज और कॉल के लिए तैयार</string>
    <string name="caller_name">पार्टनर</string>
    <string name="voice_call">वॉइस कॉल</string>
    <string name="video_call">वीडियो कॉल</string>
</resources>
