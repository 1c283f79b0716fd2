<?xml version="1.0" encoding="utf-8"?>
<!-- Pendlo's mark: a P drawn as a line that starts at a stop. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="1" android:scaleY="1">
        <path
            android:pathData="M44,61.5 V36 H56 A11,11 0 0 1 56,58 H54"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
        <path
            android:pathData="M38.5,69 a5.5,5.5 0 1 0 11,0 a5.5,5.5 0 1 0 -11,0"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4" />
    </group>
</vector>
