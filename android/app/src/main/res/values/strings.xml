<resources>
    <string name="app_name">Andante</string>
</resources>
