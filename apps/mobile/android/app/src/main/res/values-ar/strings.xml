<resources>
    <string name="channel_messages">الرسائل</string>
    <string name="channel_incoming_calls">المكالمات الواردة</string>
    <string name="channel_ongoing_calls">المكالمات الجارية</string>
    <string name="channel_missed_calls">المكالمات الفائتة</string>
    <string name="channel_connection">الاتصال في الخلفية</string>
    <string name="connection_active">جاهز لاستقبال الرسائل والمكالمات</string>
    <string name="caller_name">نصفك الآخر</string>
    <string name="voice_call">مكالمة صوتية</string>
    <string name="video_call">مكالمة فيديو</string>
</resources>
