<?xml version="1.0" encoding="utf-8"?>
<!-- The mark inside the 192 dp circle that the splash screen shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group
        android:translateX="18"
        android:translateY="18">
        <path
            android:pathData="@string/mark_ring_path"
            android:strokeWidth="2.2"
            android:strokeColor="@color/primary"
            android:strokeLineCap="round" />
        <path
            android:fillColor="@color/primary"
            android:pathData="@string/mark_keyhole_path" />
    </group>
</vector>
