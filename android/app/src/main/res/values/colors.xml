<resources>
    <color name="band">#0E7476</color>
    <color name="primary">#0E7476</color>
    <color name="icon_ground">#0E7476</color>
</resources>
