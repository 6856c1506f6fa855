<resources>
    <string name="app_name">CollegeRadioPlayer</string>
</resources>
