<resources>
    <color name="accent">#4FD1C7</color>
    <color name="background">#1A1C1F</color>
</resources>
