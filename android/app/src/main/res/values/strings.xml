<resources>
    <string name="app_name">Dewline</string>
</resources>
