<?xml version="1.0" encoding="utf-8"?>
<!-- Notifee looks the icon up by name, so the resource shrinker finds no reference to it. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />
