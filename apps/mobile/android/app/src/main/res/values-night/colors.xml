<!-- Written by `npm run icons`. -->
<resources>
    <color name="brand_page">#0d0d0d</color>
    <color name="brand_primary">#4d9fe6</color>
</resources>
