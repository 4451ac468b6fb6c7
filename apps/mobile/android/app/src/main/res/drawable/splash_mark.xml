<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="238"
    android:viewportHeight="238">
    <group android:translateX="69" android:translateY="69">
        <path
            android:pathData="M58.8 74.4A31 31 0 1 1 71.5 54.6 M49.2 64.8L66.2 81.8L91.6 56.4"
            android:strokeColor="@color/brand_primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="11" />
    </group>
</vector>
