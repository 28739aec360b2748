<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Blocker Tags</string>
    <string name="accessibility_description">Blocker Tags uses this to see which app is open, so that it can cover the apps you chose to block. It uses only the app’s name. It never reads what is on your screen, and the names stay on this phone.</string>

    <string name="overlay_title">%1$s can wait</string>
    <string name="overlay_unknown_app">This app</string>
    <string name="overlay_timer_caption">time locked</string>
    <string name="overlay_unpin_hint">This app is pinned. To leave it, swipe up and hold, or hold the Back and Overview buttons together.</string>
    <string name="overlay_go_home">Go home</string>
    <string name="overlay_unlock">Unlock</string>

    <!-- %1$s is a list of profile names and %2$s is a time. -->
    <plurals name="locks_on">
        <item quantity="one">%1$s is on</item>
        <item quantity="other">%1$s are on</item>
    </plurals>
    <plurals name="locks_on_until">
        <item quantity="one">%1$s is on until %2$s</item>
        <item quantity="other">%1$s are on until %2$s</item>
    </plurals>

    <string name="channel_lock_status">Lock timer</string>
    <string name="channel_resume_prompt">Blocking stopped</string>
    <string name="notification_locked_text">Your chosen apps are blocked.</string>
    <string name="notification_other_break_text">%1$s is on a break until %2$s.</string>
    <string name="notification_break_title">%1$s is on a break</string>
    <string name="notification_break_resumes_text">Blocking resumes at %1$s.</string>
    <string name="notification_break_ends_text">The lock ends at %1$s.</string>
    <string name="notification_scheduled_title">Next lock: %1$s, %2$s</string>
    <string name="notification_scheduled_text">Allow alarms and reminders for Blocker Tags to hide this notification.</string>
    <string name="notification_synchronizing_title">Updating your locks</string>
    <string name="notification_resume_title">Android stopped Blocker Tags</string>
    <string name="notification_resume_text">Tap to keep your locks working.</string>
</resources>
