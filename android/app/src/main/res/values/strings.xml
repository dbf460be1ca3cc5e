<resources>
    <string name="app_name" translatable="false">Solfari</string>
</resources>
