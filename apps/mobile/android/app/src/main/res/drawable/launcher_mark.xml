<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="208"
    android:viewportHeight="208">
    <group android:translateX="54" android:translateY="54">
        <path
            android:pathData="M58.8 74.4A31 31 0 1 1 71.5 54.6 M49.2 64.8L66.2 81.8L91.6 56.4"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="11" />
    </group>
</vector>
