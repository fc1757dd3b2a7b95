<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M34,18 H26 a7,7 0 0 0 0,14 h12 a7,7 0 0 1 0,14 H20"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFE48F"
            android:pathData="M40,18 a4,4 0 1 0 8,0 a4,4 0 1 0 -8,0 Z" />
    </group>
</vector>
