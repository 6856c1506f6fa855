<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon.svg, without its ground. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54,23a31,31 0,1 0,0 62a31,31 0,1 0,0 -62z"
        android:strokeAlpha="0.4"
        android:strokeColor="#C9B5FF"
        android:strokeWidth="2" />
    <path
        android:pathData="M54,29.5a24.5,24.5 0,1 0,0 49a24.5,24.5 0,1 0,0 -49z"
        android:strokeAlpha="0.75"
        android:strokeColor="#C9B5FF"
        android:strokeWidth="2.5" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M54,36a18,18 0,1 0,0 36a18,18 0,1 0,0 -36zM49,45.5L63,54L49,62.5z" />
</vector>
