<resources>
    <color name="app_background">#f8fafc</color>
    <color name="app_primary">#1d4ed8</color>
    <color name="ic_launcher_background">#1d4ed8</color>
</resources>
