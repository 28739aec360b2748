<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0D1310</color>
    <color name="primary">#7FDCA4</color>
</resources>
