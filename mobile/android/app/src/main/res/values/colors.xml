<resources>
    <color name="bootsplash_background">#0B1F24</color>
    <color name="icon_background">#04B6B1</color>
    <color name="primary">#0B7A75</color>
    <color name="window_background">#F8F9FB</color>
</resources>
