<!-- Only JavaScript names these, so resource shrinking would drop them. React Native writes its own keep.xml, hence this file's name. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*,@drawable/ic_notification" />
