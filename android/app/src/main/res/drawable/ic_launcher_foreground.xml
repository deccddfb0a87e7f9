<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="14" android:translateY="14">
        <path android:fillColor="#FFFFFF" android:pathData="M17 10h12l10 10v18a4 4 0 0 1-4 4H17a4 4 0 0 1-4-4V14a4 4 0 0 1 4-4z" />
        <path android:fillColor="#FFD700" android:pathData="M29 10l10 10h-7a3 3 0 0 1-3-3z" />
        <path android:fillColor="#FFD700" android:pathData="M17.5 24h17a1.5 1.5 0 0 1 1.5 1.5v3a1.5 1.5 0 0 1-1.5 1.5h-17a1.5 1.5 0 0 1-1.5-1.5v-3a1.5 1.5 0 0 1 1.5-1.5z" />
        <path android:strokeColor="#1A1A2E" android:strokeWidth="2.2" android:strokeLineCap="round" android:pathData="M19 20h6M19 27h14M19 34h10" />
    </group>
</vector>
