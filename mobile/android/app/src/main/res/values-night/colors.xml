<resources>
    <color name="primary">#2DD4CE</color>
    <color name="window_background">#071316</color>
</resources>
