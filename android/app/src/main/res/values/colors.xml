<resources>
    <color name="bootsplash_background">#10375C</color>
    <color name="launcher_background">#10375C</color>
    <color name="control_accent">#10375C</color>
</resources>
