<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- For loading JavaScript from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
