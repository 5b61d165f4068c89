<?xml version="1.0" encoding="utf-8"?>
<!-- Before Android 12 this cannot follow the app's own setting. Always dark, it never flashes white. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/icon_background" />
    <item>
        <bitmap android:gravity="center" android:src="@mipmap/ic_launcher_foreground" />
    </item>
</layer-list>
