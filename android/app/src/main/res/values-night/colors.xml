<resources>
    <color name="launch_ground">#0D0B13</color>
</resources>
