<resources>
    <color name="accent">#38BDF8</color>
    <color name="screen">#0B1424</color>
</resources>
