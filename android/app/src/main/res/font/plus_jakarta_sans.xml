<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:fontStyle="normal" app:fontWeight="400" app:font="@font/plus_jakarta_sans_400" />
    <font app:fontStyle="normal" app:fontWeight="600" app:font="@font/plus_jakarta_sans_600" />
    <font app:fontStyle="normal" app:fontWeight="700" app:font="@font/plus_jakarta_sans_700" />
</font-family>
