<resources>
    <string name="app_name">College Radio Player</string>
</resources>
