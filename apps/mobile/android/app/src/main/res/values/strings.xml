<resources>
    <string name="app_name">Quorate</string>
</resources>
