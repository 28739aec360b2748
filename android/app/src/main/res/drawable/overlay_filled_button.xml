<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/locked_border">
    <item>
        <shape>
            <corners android:radius="10dp" />
            <solid android:color="@color/locked_primary" />
        </shape>
    </item>
</ripple>
