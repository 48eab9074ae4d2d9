<resources>
    <string name="app_name" translatable="false">Twonook</string>

    <!-- Notification channel names, shown in the system settings. -->
    <string name="channel_messages">Messages</string>
    <string name="channel_incoming_calls">Incoming calls</string>
    <string name="channel_ongoing_calls">Ongoing calls</string>
    <string name="channel_missed_calls">Missed calls</string>
    <string name="channel_connection">Background connection</string>

    <!-- The permanent notification of the background connection. -->
    <string name="connection_active">Ready for messages and calls</string>
    <!-- The caller, until the app has read their name. -->
    <string name="caller_name">Your partner</string>
    <string name="voice_call">Voice call</string>
    <string name="video_call">Video call</string>
</resources>
