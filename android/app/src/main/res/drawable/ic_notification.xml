<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M3,20 a1,1 0 0 1 -1,-1 v-1 a2,2 0 0 1 2,-2 h16 a2,2 0 0 1 2,2 v1 a1,1 0 0 1 -1,1 Z M20,16 a8,8 0 1 0 -16,0 M12,4 v4 M10,4 h4"
    android:strokeColor="#FFFFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2"/>
</vector>
