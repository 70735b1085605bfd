<resources>
    <color name="ground">#ffffff</color>
    <color name="teal">#0b6e62</color>
</resources>
