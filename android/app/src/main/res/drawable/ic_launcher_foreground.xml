<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <!-- The mark is drawn on a 64-unit grid, which fills the visible two thirds of the icon. -->
    <group android:translateX="16" android:translateY="16">
        <path android:fillColor="#FFFFFF" android:pathData="M22.5,15h21a4.5,4.5 0 0 1 0,9h-21a4.5,4.5 0 0 1 0,-9z" />
        <path android:fillColor="#C7D2FE" android:pathData="M22.5,28h13a4.5,4.5 0 0 1 0,9h-13a4.5,4.5 0 0 1 0,-9z" />
        <path android:fillColor="#A5B4FC" android:pathData="M22.5,41a4.5,4.5 0 0 1 0,9a4.5,4.5 0 0 1 0,-9z" />
    </group>
</vector>
