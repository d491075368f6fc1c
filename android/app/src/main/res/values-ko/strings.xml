<resources>
    <string name="app_name">하루포스트</string>
</resources>
