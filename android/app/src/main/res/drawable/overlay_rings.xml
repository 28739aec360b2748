<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="300dp"
    android:height="300dp"
    android:viewportWidth="300"
    android:viewportHeight="300">
    <path
        android:fillAlpha="0.055"
        android:fillColor="@color/locked_primary"
        android:pathData="M0,150 a150,150 0 1 0 300,0 a150,150 0 1 0 -300,0 Z" />
    <path
        android:fillAlpha="0.055"
        android:fillColor="@color/locked_primary"
        android:pathData="M29,150 a121,121 0 1 0 242,0 a121,121 0 1 0 -242,0 Z" />
    <path
        android:fillAlpha="0.055"
        android:fillColor="@color/locked_primary"
        android:pathData="M57,150 a93,93 0 1 0 186,0 a93,93 0 1 0 -186,0 Z" />
    <path
        android:fillAlpha="0.055"
        android:fillColor="@color/locked_primary"
        android:pathData="M86,150 a64,64 0 1 0 128,0 a64,64 0 1 0 -128,0 Z" />
</vector>
