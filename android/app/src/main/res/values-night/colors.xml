<resources>
    <color name="background">#121217</color>
</resources>
