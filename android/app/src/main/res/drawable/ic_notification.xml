<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="62"
    android:viewportHeight="62">
    <group android:translateX="-23" android:translateY="-23">
        <path
            android:name="ring"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54,25 a4.5,4.5 0 1 0 0,9 a4.5,4.5 0 1 0 0,-9 Z M54,27.3 a2.2,2.2 0 1 1 0,4.4 a2.2,2.2 0 1 1 0,-4.4 Z" />
        <path
            android:name="roof"
            android:fillColor="#FFFFFF"
            android:pathData="M50.5,33 H57.5 Q61,39.5 70.5,42.5 Q72,45.5 69.5,45.5 H38.5 Q36,45.5 37.5,42.5 Q47,39.5 50.5,33 Z" />
        <path
            android:name="frame"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M40,45 H68 L63.5,75 H44.5 Z M43.5,47.5 L47.2,72 H60.8 L64.5,47.5 Z" />
        <path
            android:name="base"
            android:fillColor="#FFFFFF"
            android:pathData="M44.5,74 H63.5 a1.75,1.75 0 0 1 0,3.5 H59 Q57.5,80 55.8,80.4 L54,83.5 L52.2,80.4 Q50.5,80 49,77.5 H44.5 a1.75,1.75 0 0 1 0,-3.5 Z" />
        <path
            android:name="flame"
            android:fillColor="#FFFFFF"
            android:pathData="M54,51 C56,55.5 59,58.5 59,63 A5,5 0 0 1 49,63 C49,58.5 52,55.5 54,51 Z" />
    </group>
</vector>
