<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Behind the system bars, where the web view does not reach. -->
    <color name="console">#14181f</color>
</resources>
