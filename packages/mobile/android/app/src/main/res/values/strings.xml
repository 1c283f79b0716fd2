<resources>
    <string name="app_name">Pendlo</string>
</resources>
