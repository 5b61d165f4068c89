<!-- Written by scripts/app-icons.ts. -->
<resources>
    <color name="accent">#7DD3FC</color>
    <color name="background">#101418</color>
    <color name="icon_background">#101418</color>
</resources>
