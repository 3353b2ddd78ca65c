<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="1024"
  android:viewportHeight="1024">
  <path
    android:pathData="M372 560V440a140 140 0 0 1 280 0v120M322 560h380M322 712h380M372 560v152M465 560v152M559 560v152M652 560v152"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="36" />
</vector>
