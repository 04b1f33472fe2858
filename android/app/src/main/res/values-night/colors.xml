<resources>
    <color name="background">#0F151B</color>
    <color name="accent">#6CC4E2</color>
</resources>
