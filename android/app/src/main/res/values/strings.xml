<resources>
    <string name="app_name">Stepoff</string>
</resources>
