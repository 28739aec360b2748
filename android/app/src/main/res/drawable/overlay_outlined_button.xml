<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/locked_text_secondary">
    <item>
        <shape>
            <corners android:radius="10dp" />
            <solid android:color="@color/locked_background" />
            <stroke
                android:width="1dp"
                android:color="@color/locked_border" />
        </shape>
    </item>
</ripple>
