<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/control_border">
    <item>
        <shape>
            <corners android:radius="20dp" />
            <solid android:color="@color/control" />
            <stroke android:width="1dp" android:color="@color/control_border" />
        </shape>
    </item>
</ripple>
