<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <path android:pathData="M0,0 H216 V216 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:centerX="108"
                android:centerY="108"
                android:gradientRadius="96"
                android:type="radial">
                <item android:color="#6662C268" android:offset="0.5" />
                <item android:color="#2B62C268" android:offset="0.66" />
                <item android:color="#0D62C268" android:offset="0.83" />
                <item android:color="#0062C268" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:fillColor="#62C268"
        android:pathData="M56,108 A52,52 0 0 1 160,108 A52,52 0 0 1 56,108 Z" />
    <group
        android:pivotX="96"
        android:pivotY="96"
        android:scaleX="1.15"
        android:scaleY="1.15"
        android:translateX="12"
        android:translateY="12">
        <path
            android:pathData="M80,89 V84 Q80,75 89,75 H103 Q112,75 112,84 V89 M85,101 V95 A6,6 0 0 0 73,95 V104 Q73,112 81,112 H111 Q119,112 119,104 V95 A6,6 0 0 0 107,95 V101 Q96,98 85,101 Z M82,112 L80,118 M110,112 L112,118"
            android:strokeColor="#06210A"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.2" />
    </group>
</vector>
