<resources>
    <color name="icon_ground">#43209B</color>
    <color name="launch_ground">#F5F3FA</color>
</resources>
