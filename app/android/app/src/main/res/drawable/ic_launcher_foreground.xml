<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="21.5">
        <path
            android:fillColor="#ffffff"
            android:pathData="M12 15h29.4a5 5 0 0 1 4.3 2.4l6.1 10.1 2.6 1.2a4.5 4.5 0 0 1 2.6 4.1V41a3 3 0 0 1 -3 3H10a3 3 0 0 1 -3 -3V20a5 5 0 0 1 5 -5z" />
        <path
            android:pathData="M15.5 27.2l5.5 5.5L31.5 22"
            android:strokeColor="@color/brand"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.6" />
        <path
            android:fillColor="@color/brand"
            android:pathData="M39.5 20.7h2.3l4.2 7h-6.5z"
            android:strokeColor="@color/brand"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M12.5 45a6 6 0 1 0 12 0a6 6 0 1 0 -12 0zM39.5 45a6 6 0 1 0 12 0a6 6 0 1 0 -12 0z"
            android:strokeColor="@color/brand"
            android:strokeWidth="2.6" />
    </group>
</vector>
