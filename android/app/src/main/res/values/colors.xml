<!-- The same values as COLORS.background and PINK.dark in config/theme/colors.ts. -->
<resources>
    <color name="app_background">#F8F9FA</color>
    <color name="app_accent">#C2255C</color>
</resources>
