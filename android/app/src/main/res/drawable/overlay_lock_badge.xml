<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:fillColor="@color/locked_primary"
        android:pathData="M2,20 a18,18 0 1 0 36,0 a18,18 0 1 0 -36,0 Z"
        android:strokeWidth="3"
        android:strokeColor="@color/locked_background" />
    <path
        android:pathData="M16.8,18 V15.2 a3.2,3.2 0 0 1 6.4,0 V18"
        android:strokeWidth="1.5"
        android:strokeColor="@color/locked_on_primary" />
    <path
        android:fillColor="@color/locked_on_primary"
        android:fillType="evenOdd"
        android:pathData="M14.5,17 h11 a1.5,1.5 0 0 1 1.5,1.5 v7.5 a1.5,1.5 0 0 1 -1.5,1.5 h-11 a1.5,1.5 0 0 1 -1.5,-1.5 v-7.5 a1.5,1.5 0 0 1 1.5,-1.5 Z M18.4,22.2 a1.6,1.6 0 1 0 3.2,0 a1.6,1.6 0 1 0 -3.2,0 Z" />
</vector>
