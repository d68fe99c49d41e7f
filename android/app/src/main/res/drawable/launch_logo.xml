<?xml version="1.0" encoding="utf-8"?>
<!-- The system draws this in a 288 dp square, masked to a 192 dp circle. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:width="288dp" android:height="288dp" android:drawable="@android:color/transparent" />
    <item android:width="112dp" android:height="112dp" android:drawable="@drawable/logo" android:gravity="center" />
</layer-list>
