<?xml version="1.0" encoding="utf-8"?>
<!-- The app's mark in a 24 x 24 viewport. The ring is stroked (width 2.2, round caps) and the
     keyhole is filled. -->
<resources>
    <string name="mark_ring_path" translatable="false">M20.69,9.67 A9,9 0 1 1 14.33,3.31</string>
    <string name="mark_keyhole_path" translatable="false">M10.9,12.86 A2.6,2.6 0 1 1 13.1,12.86 L13.8,16.2 L10.2,16.2 Z</string>
</resources>
