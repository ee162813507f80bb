<!-- Written by `npm run icons:build`. -->
<resources>
    <color name="brand">#0063F8</color>
    <color name="link">#8FB4FF</color>
    <color name="page">#12121F</color>
</resources>
