<?xml version="1.0" encoding="utf-8"?>
<!-- Mirrors the React block screen, which replaces it. The outer view takes the system insets. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/locked_background"
    android:fitsSystemWindows="true"
    android:orientation="vertical">

    <ScrollView
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:fillViewport="true">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:gravity="center"
            android:orientation="vertical"
            android:padding="16dp">

            <FrameLayout
                android:layout_width="@dimen/overlay_rings_size"
                android:layout_height="@dimen/overlay_rings_size"
                android:background="@drawable/overlay_rings"
                android:importantForAccessibility="noHideDescendants">

                <ImageView
                    android:id="@+id/overlay_app_icon"
                    android:layout_width="76dp"
                    android:layout_height="76dp"
                    android:layout_gravity="center"
                    android:alpha="0.6"
                    android:contentDescription="@null" />

                <ImageView
                    android:layout_width="40dp"
                    android:layout_height="40dp"
                    android:layout_gravity="center"
                    android:contentDescription="@null"
                    android:src="@drawable/overlay_lock_badge"
                    android:translationX="32dp"
                    android:translationY="32dp" />
            </FrameLayout>

            <TextView
                android:id="@+id/overlay_title"
                style="@style/OverlayText"
                android:layout_marginTop="24dp"
                android:textColor="@color/locked_text_primary"
                android:textSize="28sp" />

            <TextView
                android:id="@+id/overlay_subtitle"
                style="@style/OverlayText"
                android:layout_marginTop="8dp" />

            <Chronometer
                android:id="@+id/overlay_timer"
                style="@style/OverlayText"
                android:layout_marginTop="24dp"
                android:fontFeatureSettings="tnum"
                android:maxLines="1"
                android:textColor="@color/locked_text_primary"
                android:textSize="60dp" />

            <TextView
                android:id="@+id/overlay_timer_caption"
                style="@style/OverlayText"
                android:layout_marginTop="8dp"
                android:text="@string/overlay_timer_caption"
                android:textSize="14sp" />

            <TextView
                android:id="@+id/overlay_unpin_hint"
                style="@style/OverlayText"
                android:layout_marginTop="16dp"
                android:text="@string/overlay_unpin_hint"
                android:textColor="@color/locked_text_primary"
                android:visibility="gone" />
        </LinearLayout>
    </ScrollView>

    <Button
        android:id="@+id/overlay_go_home"
        style="@style/OverlayButton"
        android:layout_marginHorizontal="16dp"
        android:background="@drawable/overlay_filled_button"
        android:text="@string/overlay_go_home"
        android:textColor="@color/locked_on_primary" />

    <Button
        android:id="@+id/overlay_unlock"
        style="@style/OverlayButton"
        android:layout_marginHorizontal="16dp"
        android:layout_marginTop="8dp"
        android:layout_marginBottom="16dp"
        android:background="@drawable/overlay_outlined_button"
        android:text="@string/overlay_unlock"
        android:textColor="@color/locked_text_primary" />
</LinearLayout>
