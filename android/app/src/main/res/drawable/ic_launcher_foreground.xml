<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="68"
  android:viewportHeight="68">
  <group android:translateX="18" android:translateY="18">
    <path
      android:pathData="M16,1.5L28.6,8.75V23.25L16,30.5L3.4,23.25V8.75Z"
      android:fillColor="#F2A154"
      android:strokeColor="#F2A154"
      android:strokeWidth="2"
      android:strokeLineJoin="round" />
    <path
      android:pathData="M10.5,21V17M16,21V14M21.5,21V11"
      android:strokeColor="#10375C"
      android:strokeWidth="3.2"
      android:strokeLineCap="round" />
  </group>
</vector>
