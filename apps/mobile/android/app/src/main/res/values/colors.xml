<!-- Written by `npm run icons`. -->
<resources>
    <color name="brand_page">#f5f6f8</color>
    <color name="brand_primary">#1769c9</color>
    <color name="launcher_background">#1769c9</color>
</resources>
