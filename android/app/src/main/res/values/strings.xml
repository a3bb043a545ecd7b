<resources>
    <string name="app_name">DropTally</string>
</resources>
