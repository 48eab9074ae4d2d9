<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="170"
    android:viewportHeight="170">
    <group android:rotation="-45" android:translateX="85" android:translateY="118">
        <path android:fillColor="#F7EEE2" android:pathData="M0 0V-40H40A20 20 0 0 1 40 0Z" />
        <path android:fillColor="#FF9273" android:pathData="M0 0V-40A20 20 0 0 1 40 -40V0Z" />
        <path android:fillColor="#E8603C" android:pathData="M0 0V-40H40V0Z" />
    </group>
</vector>
