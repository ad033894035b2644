<resources>
    <string name="app_name">Panelloft</string>
</resources>
