<resources>
    <string name="app_name">Locumfolio</string>
</resources>
