<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="MedicalIdTheme" parent="android:Theme.Material.NoActionBar">
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowBackground">@color/page</item>
    </style>
</resources>
