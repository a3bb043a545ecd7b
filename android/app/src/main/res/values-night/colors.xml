<resources>
    <color name="control_accent">#F2A154</color>
</resources>
