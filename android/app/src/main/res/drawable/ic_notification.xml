<?xml version="1.0" encoding="utf-8"?>
<!-- Also the small icon of the notifications that JavaScript posts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="@string/mark_ring_path"
        android:strokeWidth="2.2"
        android:strokeColor="@android:color/white"
        android:strokeLineCap="round" />
    <path
        android:fillColor="@android:color/white"
        android:pathData="@string/mark_keyhole_path" />
</vector>
