<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/band" />
    <item
        android:drawable="@drawable/logo_mark"
        android:gravity="center"
        android:width="200dp"
        android:height="200dp" />
</layer-list>
