<resources>
    <string name="app_name">Poppyseed</string>
</resources>
