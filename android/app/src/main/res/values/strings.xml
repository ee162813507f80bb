<resources>
    <string name="app_name">Zizheng</string>
</resources>
