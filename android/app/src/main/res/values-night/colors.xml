<resources>
    <color name="band">#0F3F42</color>
    <color name="primary">#5CCBCB</color>
</resources>
