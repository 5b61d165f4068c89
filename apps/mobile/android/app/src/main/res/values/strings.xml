<resources>
    <string name="app_name">Wingline</string>
</resources>
