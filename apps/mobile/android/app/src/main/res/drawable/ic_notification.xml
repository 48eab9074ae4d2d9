<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:rotation="-45" android:translateX="38" android:translateY="69">
        <path android:fillColor="#FFFFFF" android:fillAlpha="0.6" android:pathData="M0 0V-40H40A20 20 0 0 1 40 0Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M0 0V-40A20 20 0 0 1 40 -40V0Z" />
    </group>
</vector>
