<resources>
    <string name="app_name">Skillyard</string>
</resources>
