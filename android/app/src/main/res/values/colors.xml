<resources>
    <color name="brand">#1450B4</color>
    <color name="accent">#1450B4</color>
    <color name="screen">#F6F9FF</color>
</resources>
