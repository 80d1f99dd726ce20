<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg without its background. Android draws only the alpha channel of a small icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <group android:translateX="-8" android:translateY="-8">
    <path
      android:pathData="M15 51V30a17 17 0 0 1 34 0v21"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="5" />
    <path
      android:pathData="M32 23c-5 0-7 4-7 8 0 5-1 6-3 9h20c-2-3-3-4-3-9 0-4-2-8-7-8zM29 42a3 3 0 0 0 6 0z"
      android:fillColor="#FFFFFF" />
  </group>
</vector>
