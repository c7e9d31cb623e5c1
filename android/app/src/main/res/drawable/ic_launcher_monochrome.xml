<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="136"
    android:viewportHeight="136">
    <group
        android:translateX="-28"
        android:translateY="-28">
        <path
            android:pathData="M80,89 V84 Q80,75 89,75 H103 Q112,75 112,84 V89 M85,101 V95 A6,6 0 0 0 73,95 V104 Q73,112 81,112 H111 Q119,112 119,104 V95 A6,6 0 0 0 107,95 V101 Q96,98 85,101 Z M82,112 L80,118 M110,112 L112,118"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.2" />
    </group>
</vector>
