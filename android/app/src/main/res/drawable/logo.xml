<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-18" android:translateY="-18">
        <path
            android:fillColor="@color/brand_gold"
            android:fillType="evenOdd"
            android:pathData="M34,18h40a16,16 0,0 1,16 16v40a16,16 0,0 1,-16 16h-40a16,16 0,0 1,-16 -16v-40a16,16 0,0 1,16 -16z" />
        <path
            android:fillColor="@color/brand_black"
            android:fillType="evenOdd"
            android:pathData="M38.5,34h4.9l-2.4,12.5a4.5,4.5 0,0 1,-9 0c0,-0.7 0.1,-1.2 0.4,-1.9l3.8,-9.1a2.5,2.5 0,0 1,2.3 -1.5z" />
        <path
            android:fillColor="@color/brand_black"
            android:fillType="evenOdd"
            android:pathData="M45.2,34h7.9v12.5a5.15,4.8 0,0 1,-10.3 0z" />
        <path
            android:fillColor="@color/brand_black"
            android:fillType="evenOdd"
            android:pathData="M62.8,34h-7.9v12.5a5.15,4.8 0,0 0,10.3 0z" />
        <path
            android:fillColor="@color/brand_black"
            android:fillType="evenOdd"
            android:pathData="M69.5,34h-4.9l2.4,12.5a4.5,4.5 0,0 0,9 0c0,-0.7 -0.1,-1.2 -0.4,-1.9l-3.8,-9.1a2.5,2.5 0,0 0,-2.3 -1.5z" />
        <path
            android:fillColor="@color/brand_black"
            android:fillType="evenOdd"
            android:pathData="M35.5,54h37v16h1.75a1.75,1.75 0,0 1,0 3.5h-40.5a1.75,1.75 0,0 1,0 -3.5h1.75zM41.5,58a1.5,1.5 0,0 0,-1.5 1.5v5a1.5,1.5 0,0 0,1.5 1.5h11a1.5,1.5 0,0 0,1.5 -1.5v-5a1.5,1.5 0,0 0,-1.5 -1.5zM58.5,70h9.5v-7.25a4.75,4.75 0,0 0,-9.5 0z" />
    </group>
</vector>
