<resources>
    <color name="accent">#B4BCFF</color>
    <color name="background">#0F172A</color>
</resources>
