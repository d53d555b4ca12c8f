<resources>
    <color name="icon_ground">#1976D2</color>
</resources>
