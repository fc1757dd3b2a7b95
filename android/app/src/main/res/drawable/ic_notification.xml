<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:pathData="M34,18 H26 a7,7 0 0 0 0,14 h12 a7,7 0 0 1 0,14 H20"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M40,18 a4,4 0 1 0 8,0 a4,4 0 1 0 -8,0 Z" />
    </group>
</vector>
