<resources>
    <string name="app_name">Seatglow</string>
</resources>
