<resources>
    <string name="app_name">HaruPost</string>
</resources>
