<resources>
    <color name="app_background">#0b1220</color>
    <color name="app_primary">#93b4ff</color>
</resources>
