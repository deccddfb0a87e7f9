<resources>
    <color name="background">#FFFDF7</color>
    <color name="ink">#1A1A2E</color>
</resources>
