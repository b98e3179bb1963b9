<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="136" android:viewportHeight="136">
    <group android:translateX="36" android:translateY="36">
        <path android:fillColor="#F6AE6B" android:pathData="M17,32 a15,15 0 0 1 30,0 Z" />
        <group android:translateX="15" android:translateY="27.8" android:rotation="-76" android:scaleX="0.14" android:scaleY="0.14">
            <path android:fillColor="#F6AE6B" android:pathData="M0,0 C36,-22 32,-68 0,-100 C-32,-68 -36,-22 0,0 Z" />
        </group>
        <group android:translateX="21.2" android:translateY="18.2" android:rotation="-38" android:scaleX="0.14" android:scaleY="0.14">
            <path android:fillColor="#F6AE6B" android:pathData="M0,0 C36,-22 32,-68 0,-100 C-32,-68 -36,-22 0,0 Z" />
        </group>
        <group android:translateX="32" android:translateY="14.5" android:rotation="0" android:scaleX="0.14" android:scaleY="0.14">
            <path android:fillColor="#F6AE6B" android:pathData="M0,0 C36,-22 32,-68 0,-100 C-32,-68 -36,-22 0,0 Z" />
        </group>
        <group android:translateX="42.8" android:translateY="18.2" android:rotation="38" android:scaleX="0.14" android:scaleY="0.14">
            <path android:fillColor="#F6AE6B" android:pathData="M0,0 C36,-22 32,-68 0,-100 C-32,-68 -36,-22 0,0 Z" />
        </group>
        <group android:translateX="49" android:translateY="27.8" android:rotation="76" android:scaleX="0.14" android:scaleY="0.14">
            <path android:fillColor="#F6AE6B" android:pathData="M0,0 C36,-22 32,-68 0,-100 C-32,-68 -36,-22 0,0 Z" />
        </group>
        <path android:fillColor="#FFFFFF" android:pathData="M30.5,37.5 a6.5,2.5 0 1 0 13.0,0 a6.5,2.5 0 1 0 -13.0,0 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M16,45.5 a10,3.6 0 1 0 20,0 a10,3.6 0 1 0 -20,0 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M21,56.5 a15,5.2 0 1 0 30,0 a15,5.2 0 1 0 -30,0 Z" />
    </group>
</vector>
