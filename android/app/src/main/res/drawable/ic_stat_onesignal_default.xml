<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar's icon. OneSignal finds it by this name, and reminders use it too. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M2,6a3,3 0 1,0 6,0a3,3 0 1,0 -6,0zM11,4.5h11v3h-11zM2,11.5h20v3h-20zM2,17.5h13v3h-13z" />
</vector>
