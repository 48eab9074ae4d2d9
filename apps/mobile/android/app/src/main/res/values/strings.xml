<resources>
    <string name="app_name">Twonook</string>
</resources>
