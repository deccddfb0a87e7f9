<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <path android:fillColor="#1A1A2E" android:pathData="M15 0h22a15 15 0 0 1 15 15v22a15 15 0 0 1-15 15H15A15 15 0 0 1 0 37V15A15 15 0 0 1 15 0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M17 10h12l10 10v18a4 4 0 0 1-4 4H17a4 4 0 0 1-4-4V14a4 4 0 0 1 4-4z" />
    <path android:fillColor="#FFD700" android:pathData="M29 10l10 10h-7a3 3 0 0 1-3-3z" />
    <path android:fillColor="#FFD700" android:pathData="M17.5 24h17a1.5 1.5 0 0 1 1.5 1.5v3a1.5 1.5 0 0 1-1.5 1.5h-17a1.5 1.5 0 0 1-1.5-1.5v-3a1.5 1.5 0 0 1 1.5-1.5z" />
    <path android:strokeColor="#1A1A2E" android:strokeWidth="2.2" android:strokeLineCap="round" android:pathData="M19 20h6M19 27h14M19 34h10" />
</vector>
