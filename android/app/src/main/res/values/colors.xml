<resources>
    <color name="brand">#007A74</color>
    <color name="bootsplash_background">@color/brand</color>
    <color name="accent">@color/brand</color>
    <color name="background">#FFFFFF</color>
</resources>
