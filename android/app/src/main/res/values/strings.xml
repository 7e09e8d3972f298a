<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Conference</string>
    <string name="title_activity_main">Conference</string>
    <string name="package_name">org.example.forum</string>
    <string name="custom_url_scheme">org.example.forum</string>
</resources>
