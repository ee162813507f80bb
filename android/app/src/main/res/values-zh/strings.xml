<resources>
    <string name="app_name">字正</string>
</resources>
