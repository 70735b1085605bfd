<resources>
    <color name="ground">#0b1113</color>
</resources>
