<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon_ground" />
    <foreground>
        <inset android:drawable="@mipmap/ic_launcher_picture" android:inset="17%" />
    </foreground>
</adaptive-icon>
