<?xml version="1.0" encoding="utf-8"?>
<!-- The mark inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:pathData="@string/mark_ring_path"
            android:strokeWidth="2.2"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round" />
        <path
            android:fillColor="@android:color/white"
            android:pathData="@string/mark_keyhole_path" />
    </group>
</vector>
