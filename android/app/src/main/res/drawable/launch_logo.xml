<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="@color/primary"
        android:fillType="evenOdd"
        android:pathData="M26,0h44a26,26 0 0,1 26,26v44a26,26 0 0,1 -26,26h-44a26,26 0 0,1 -26,-26v-44a26,26 0 0,1 26,-26z" />
    <path
        android:fillColor="#F7C96B"
        android:fillType="evenOdd"
        android:pathData="M16,48a32,32 0 1,0 64,0a32,32 0 1,0 -64,0z M38,48a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z" />
    <path
        android:fillColor="#312E81"
        android:fillType="evenOdd"
        android:pathData="M48.1,23a1.9,1.9 0 1,0 3.8,0a1.9,1.9 0 1,0 -3.8,0z M56.1,30a1.9,1.9 0 1,0 3.8,0a1.9,1.9 0 1,0 -3.8,0z M63.1,28a1.9,1.9 0 1,0 3.8,0a1.9,1.9 0 1,0 -3.8,0z M64.1,38a1.9,1.9 0 1,0 3.8,0a1.9,1.9 0 1,0 -3.8,0z M71.1,41a1.9,1.9 0 1,0 3.8,0a1.9,1.9 0 1,0 -3.8,0z M66.1,48a1.9,1.9 0 1,0 3.8,0a1.9,1.9 0 1,0 -3.8,0z M41.1,29a1.9,1.9 0 1,0 3.8,0a1.9,1.9 0 1,0 -3.8,0z M70.1,55a1.9,1.9 0 1,0 3.8,0a1.9,1.9 0 1,0 -3.8,0z M49.1,32a1.9,1.9 0 1,0 3.8,0a1.9,1.9 0 1,0 -3.8,0z" />
</vector>
