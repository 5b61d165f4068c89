<!-- Written by scripts/app-icons.ts. -->
<resources>
    <color name="accent">#0369A1</color>
    <color name="background">#F5F7F9</color>
    <color name="icon_background">#101418</color>
</resources>
