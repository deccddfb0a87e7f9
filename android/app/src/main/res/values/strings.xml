<resources>
    <string name="app_name">Dogear</string>
</resources>
