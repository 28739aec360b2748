<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="overlay_rings_size">180dp</dimen>
</resources>
