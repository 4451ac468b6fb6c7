<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="Theme.Quorate" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/brand_primary</item>
        <item name="android:windowBackground">@color/brand_page</item>
        <item name="android:windowLightStatusBar">@bool/light_page</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:textViewStyle">@style/Widget.Quorate.TextView</item>
    </style>

    <style name="Theme.Quorate.Splash" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/brand_page</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_mark</item>
        <item name="postSplashScreenTheme">@style/Theme.Quorate</item>
        <item name="android:windowLightStatusBar">@bool/light_page</item>
    </style>

    <!-- Android 15 measures text wider than React Native does, which clips a label's last word. -->
    <style name="Widget.Quorate.TextView" parent="Widget.AppCompat.TextView">
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
    </style>

</resources>
