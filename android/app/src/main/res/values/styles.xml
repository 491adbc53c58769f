<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Native dialogs, text cursors and selection handles use the accent colour. -->
        <item name="colorAccent">@color/accent</item>
        <item name="colorPrimary">@color/brand</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/window_background</item>
    </style>

    <!-- MainActivity replaces this theme with AppTheme. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/window_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
