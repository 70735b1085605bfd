<!-- The mark of docs/images/icon.svg, in the middle 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path android:pathData="M24,-12 V60"
            android:strokeColor="#ffffff" android:strokeAlpha="0.4" android:strokeWidth="2" />
        <path android:pathData="M9.5,34 a3.5,3.5 0 1,0 7,0 a3.5,3.5 0 1,0 -7,0 Z"
            android:strokeColor="#ffffff" android:strokeWidth="2.5" />
        <path android:pathData="M15.5,31 Q19,17 30,15"
            android:strokeColor="#ffffff" android:strokeLineCap="round" android:strokeWidth="3" />
        <path android:pathData="M30,14 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0 Z"
            android:fillColor="#ffffff" />
    </group>
</vector>
