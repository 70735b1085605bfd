<resources>
    <!-- The system draws the launcher icon on this ground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/ground</item>
    </style>
</resources>
