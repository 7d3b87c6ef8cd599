<resources>
    <string name="app_name">Vanclerk</string>
</resources>
