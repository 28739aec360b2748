<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- Text cursors and the time picker. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/background</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

    <style name="TagTheme" parent="@android:style/Theme.Translucent.NoTitleBar">
        <item name="android:windowAnimationStyle">@null</item>
        <item name="android:windowDrawsSystemBarBackgrounds">true</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
    </style>

    <style name="OverlayTheme" parent="@android:style/Theme.Material.NoActionBar" />

    <style name="OverlayText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:gravity">center</item>
        <item name="android:textColor">@color/locked_text_secondary</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="OverlayButton" parent="OverlayText">
        <item name="android:minHeight">48dp</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:textAllCaps">false</item>
    </style>
</resources>
