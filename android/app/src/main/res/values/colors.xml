<!-- Written by `npm run icons:build`. -->
<resources>
    <color name="brand">#0063F8</color>
    <color name="link">#1D4ED8</color>
    <color name="page">#F0F0F0</color>
</resources>
