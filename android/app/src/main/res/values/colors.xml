<?xml version="1.0" encoding="utf-8"?>
<!-- The values of app/theme that native views need. -->
<resources>
    <color name="background">#F3F5F2</color>
    <color name="primary">#1B7440</color>
    <color name="launcher_background">#1B7440</color>
    <color name="locked_background">#0C2A1B</color>
    <color name="locked_text_primary">#F1F8F2</color>
    <color name="locked_text_secondary">#A9C6B4</color>
    <color name="locked_border">#3C5C49</color>
    <color name="locked_primary">#8CE8B0</color>
    <color name="locked_on_primary">#08230F</color>
</resources>
