<resources>
    <color name="background">#F5F4F0</color>
    <color name="accent">#0B5C78</color>
    <color name="icon_background">#0B5C78</color>
</resources>
