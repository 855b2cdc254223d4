<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#0D0D0D"
        android:pathData="M0,0 H108 V108 H0 Z" />
    <path
        android:name="glow"
        android:fillColor="#33240A"
        android:pathData="M54,27 a27,27 0 1 0 0,54 a27,27 0 1 0 0,-54 Z" />
</vector>
