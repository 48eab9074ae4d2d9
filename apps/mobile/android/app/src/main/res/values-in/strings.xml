<resources>
    <string name="channel_messages">Pesan</string>
    <string name="channel_incoming_calls">Panggilan masuk</string>
    <string name="channel_ongoing_calls">Panggilan berlangsung</string>
    <string name="channel_missed_calls">Panggilan tak terjawab</string>
    <string name="channel_connection">Koneksi latar belakang</string>
    <string name="connection_active">Siap menerima pesan dan panggilan</string>
    <string name="caller_name">Pasanganmu</string>
    <string name="voice_call">Panggilan suara</string>
    <string name="video_call">Panggilan video</string>
</resources>
