<resources>
    <string name="app_name">Solfari</string>
</resources>
