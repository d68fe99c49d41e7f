<resources>
    <color name="brand_black">#0F0F0F</color>
    <color name="brand_gold">#D9B45B</color>
</resources>
