<resources>
    <!-- These values and those in values-night mirror src/theme/tokens.ts. -->
    <color name="accent">#4338CA</color>
    <color name="background">#F6F8FC</color>
    <color name="primary">#4F46E5</color>
</resources>
